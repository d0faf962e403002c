import type {ReactNode} from 'react';
import {useMe} from '../hooks/account';
import {NO_HEADER, Stack} from './navigators';
import {BranchPicker, ProfileForm} from './sharedScreens';

/** The step follows the account, so an unfinished one resumes at any launch. */
export function SetupNavigator(): ReactNode {
  const {consentAt} = useMe();
  return (
    <Stack.Navigator screenOptions={NO_HEADER}>
      {consentAt ? (
        <Stack.Screen name="BranchPicker" component={BranchPicker} />
      ) : (
        <Stack.Screen name="ProfileSetup" component={ProfileForm} />
      )}
    </Stack.Navigator>
  );
}
