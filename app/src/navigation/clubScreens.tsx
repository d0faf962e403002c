import {CoachEditorScreen} from '../screens/club/CoachEditorScreen';
import {StaffEditorScreen} from '../screens/club/StaffEditorScreen';
import {ProductEditorScreen} from '../screens/settings/ProductEditorScreen';
import {Stack} from './navigators';

export const clubScreens = (
  <>
    <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
    <Stack.Screen name="CoachEditor" component={CoachEditorScreen} />
    <Stack.Screen name="StaffEditor" component={StaffEditorScreen} />
  </>
);
