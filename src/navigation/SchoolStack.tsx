import type { ReactElement } from 'react';
import { AnalyticsScreen } from '../screens/analytics/AnalyticsScreen';
import { ClassDetailScreen } from '../screens/classes/ClassDetailScreen';
import { ClassesScreen } from '../screens/classes/ClassesScreen';
import { RecentFilesScreen } from '../screens/files/RecentFilesScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { BookDetailScreen } from '../screens/library/BookDetailScreen';
import { BookEditorScreen } from '../screens/library/BookEditorScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { ImportBooksScreen } from '../screens/library/import/ImportBooksScreen';
import { AiPlanScreen } from '../screens/plans/AiPlanScreen';
import { ExportPlansScreen } from '../screens/plans/ExportPlansScreen';
import { PlanEditorScreen } from '../screens/plans/PlanEditorScreen';
import { PlanSectionScreen } from '../screens/plans/PlanSectionScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { ChangePasswordScreen } from '../screens/settings/account/ChangePasswordScreen';
import { DeleteDataScreen } from '../screens/settings/account/DeleteDataScreen';
import { EditProfileScreen } from '../screens/settings/account/EditProfileScreen';
import { LeaveSchoolScreen } from '../screens/settings/account/LeaveSchoolScreen';
import { EditSchoolScreen } from '../screens/settings/school/EditSchoolScreen';
import { MemberDetailScreen } from '../screens/settings/school/MemberDetailScreen';
import { MembersScreen } from '../screens/settings/school/MembersScreen';
import { RemoveMemberScreen } from '../screens/settings/school/RemoveMemberScreen';
import { InvitesScreen } from '../screens/settings/InvitesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../screens/sync/SyncStatusScreen';
import { PrintSheetScreen } from '../screens/tags/PrintSheetScreen';
import { TagDetailScreen } from '../screens/tags/TagDetailScreen';
import { TagEditorScreen } from '../screens/tags/TagEditorScreen';
import { TagsScreen } from '../screens/tags/TagsScreen';
import { TemplatesScreen } from '../screens/tags/TemplatesScreen';
import { BulkAssignScreen } from '../screens/timetable/BulkAssignScreen';
import { EntryEditorScreen } from '../screens/timetable/EntryEditorScreen';
import { SlotGeneratorScreen } from '../screens/timetable/SlotGeneratorScreen';
import { SlotTimesScreen } from '../screens/timetable/SlotTimesScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';
import { Stack, STACK_OPTIONS } from './stack';

/** The screens of a member whose school is on the device. */
export function SchoolStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="LeaveSchool" component={LeaveSchoolScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      <Stack.Screen name="EditSchool" component={EditSchoolScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="RemoveMember" component={RemoveMemberScreen} />
      <Stack.Screen name="Invites" component={InvitesScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="BookDetail" component={BookDetailScreen} />
      <Stack.Screen name="BookEditor" component={BookEditorScreen} />
      <Stack.Screen name="ImportBooks" component={ImportBooksScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="Classes" component={ClassesScreen} />
      <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
      <Stack.Screen name="Analytics" component={AnalyticsScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="TagDetail" component={TagDetailScreen} />
      <Stack.Screen name="Templates" component={TemplatesScreen} />
      <Stack.Screen name="TagEditor" component={TagEditorScreen} />
      <Stack.Screen name="PrintSheet" component={PrintSheetScreen} />
      <Stack.Screen name="RecentFiles" component={RecentFilesScreen} />
      <Stack.Screen name="Plans" component={PlansScreen} />
      <Stack.Screen name="PlanEditor" component={PlanEditorScreen} />
      <Stack.Screen name="PlanSection" component={PlanSectionScreen} />
      <Stack.Screen name="AiPlan" component={AiPlanScreen} />
      <Stack.Screen name="ExportPlans" component={ExportPlansScreen} />
      <Stack.Screen name="Timetable" component={TimetableScreen} />
      <Stack.Screen name="SlotGenerator" component={SlotGeneratorScreen} />
      <Stack.Screen name="SlotTimes" component={SlotTimesScreen} />
      <Stack.Screen name="EntryEditor" component={EntryEditorScreen} />
      <Stack.Screen name="BulkAssign" component={BulkAssignScreen} />
    </Stack.Navigator>
  );
}
