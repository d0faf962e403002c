import {AttendanceScreen} from '../screens/coaching/AttendanceScreen';
import {CoachSlotsScreen} from '../screens/coaching/CoachSlotsScreen';
import {SlotEditorScreen} from '../screens/coaching/SlotEditorScreen';
import {BranchEditorScreen} from '../screens/settings/BranchEditorScreen';
import {BranchPhotosScreen} from '../screens/settings/BranchPhotosScreen';
import {BranchSettingsScreen} from '../screens/settings/BranchSettingsScreen';
import {GroupEditorScreen} from '../screens/settings/GroupEditorScreen';
import {HoursEditorScreen} from '../screens/settings/HoursEditorScreen';
import {Stack} from './navigators';

export const timetableScreens = (
  <>
    <Stack.Screen name="BranchSettings" component={BranchSettingsScreen} />
    <Stack.Screen name="BranchEditor" component={BranchEditorScreen} />
    <Stack.Screen name="HoursEditor" component={HoursEditorScreen} />
    <Stack.Screen name="BranchPhotos" component={BranchPhotosScreen} />
    <Stack.Screen name="GroupEditor" component={GroupEditorScreen} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} />
    <Stack.Screen name="CoachSlots" component={CoachSlotsScreen} />
    <Stack.Screen name="SlotEditor" component={SlotEditorScreen} />
  </>
);
