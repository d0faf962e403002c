import {lazyScreen, Stack} from './navigators';

export const BranchPicker = lazyScreen(() =>
  import('../screens/branches/BranchPickerScreen').then(
    m => m.BranchPickerScreen,
  ),
);
export const Profile = lazyScreen(() =>
  import('../screens/account/ProfileScreen').then(m => m.ProfileScreen),
);
export const Notices = lazyScreen(() =>
  import('../screens/account/NoticesScreen').then(m => m.NoticesScreen),
);
export const ProfileForm = lazyScreen(() =>
  import('../screens/account/ProfileFormScreen').then(m => m.ProfileFormScreen),
);

/** What the header leads to, for members and staff alike. */
export const accountScreens = (
  <>
    <Stack.Screen name="Profile" component={Profile} />
    <Stack.Screen name="ProfileEditor" component={ProfileForm} />
    <Stack.Screen name="Notices" component={Notices} />
  </>
);
