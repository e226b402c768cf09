import { hasRole } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useRuntime } from '../data/runtime-context';
import { useLocalQuery } from '../data/use-local-query';
import { AlertScreen } from '../features/alerts/AlertScreen';
import { NewAbsenceScreen } from '../features/attendance/absences/NewAbsenceScreen';
import { CrewScreen } from '../features/attendance/crew/CrewScreen';
import { NewShiftScreen } from '../features/attendance/editor/NewShiftScreen';
import { MemberMonthScreen } from '../features/attendance/month/MemberMonthScreen';
import { CloseCompanyScreen } from '../features/company/CloseCompanyScreen';
import { CompanySettingsScreen } from '../features/company/CompanySettingsScreen';
import { CompanySetupScreen } from '../features/company/CompanySetupScreen';
import { EditCompanyScreen } from '../features/company/EditCompanyScreen';
import { OwnershipScreen } from '../features/company/OwnershipScreen';
import { CountersignScreen } from '../features/log/CountersignScreen';
import { EditLogEntryScreen } from '../features/log/EditLogEntryScreen';
import { LogDraftScreen } from '../features/log/LogDraftScreen';
import { LogEntryScreen } from '../features/log/LogEntryScreen';
import { LogSearchScreen } from '../features/log/LogSearchScreen';
import { TypedEntryScreen } from '../features/log/TypedEntryScreen';
import { VisitorEntryScreen } from '../features/log/VisitorEntryScreen';
import { EditMaterialMoveScreen } from '../features/materials/EditMaterialMoveScreen';
import { MaterialScreen } from '../features/materials/MaterialScreen';
import { NewMaterialMoveScreen } from '../features/materials/NewMaterialMoveScreen';
import { CurrentMemberContext, findCurrentMember } from '../features/members/current-member';
import { EditMemberScreen } from '../features/members/EditMemberScreen';
import { MemberProjectsScreen } from '../features/members/MemberProjectsScreen';
import { MemberScreen } from '../features/members/MemberScreen';
import { MembersScreen } from '../features/members/MembersScreen';
import { PhotoAnnotationScreen } from '../features/photos/PhotoAnnotationScreen';
import { PhotoDraftsScreen } from '../features/photos/PhotoDraftsScreen';
import { PhotoViewerScreen } from '../features/photos/PhotoViewerScreen';
import { ChangePasswordScreen } from '../features/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/profile/DeleteAccountScreen';
import { LicencesScreen } from '../features/profile/LicencesScreen';
import { PermissionsScreen } from '../features/profile/PermissionsScreen';
import { SyncScreen } from '../features/profile/SyncScreen';
import { EditProjectScreen } from '../features/projects/EditProjectScreen';
import { NewProjectScreen } from '../features/projects/NewProjectScreen';
import { ProjectDetailsScreen } from '../features/projects/ProjectDetailsScreen';
import { ExportScreen } from '../features/reports/ExportScreen';
import { EditTaskScreen } from '../features/tasks/EditTaskScreen';
import { NewTaskScreen } from '../features/tasks/NewTaskScreen';
import { TaskScreen } from '../features/tasks/TaskScreen';
import { EditToolScreen } from '../features/tools/EditToolScreen';
import { NewToolScreen } from '../features/tools/NewToolScreen';
import { ToolScreen } from '../features/tools/ToolScreen';
import { RootStack } from '../navigation/routes';
import { COMPLETION_DURATION_MS } from '../ui/motion/durations';
import { BottomTabs } from './BottomTabs';
import { FirstSyncScreen } from './FirstSyncScreen';
import { ProjectScreen } from './project/ProjectScreen';
import { RootNavigator } from './RootNavigator';

/** The back swipe starts only at the edge, so that it does not compete with a map, a slider or a drawing. */
const EDITOR_OPTIONS = { animation: 'slide_from_bottom', fullScreenGestureEnabled: false } as const;

/** A confirmed draft cross-fades into the screen below it. */
const DRAFT_OPTIONS = { animation: 'fade', animationDuration: COMPLETION_DURATION_MS } as const;

/** The back swipe of iOS would take over a stroke, or a swipe to the previous photo. */
const PHOTO_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

/** The back swipe of iOS would show a visitor the screen underneath. */
const VISITOR_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

/** Registers only the screens of the member's role, so a demotion also closes the screens that it takes away. */
export function MemberNavigator(): ReactElement | null {
  const runtime = useRuntime();
  const { data: currentMember, error } = useLocalQuery({
    key: ['currentMember'],
    topics: ['member', 'company'],
    read: async (database) => (await findCurrentMember(database, runtime)) ?? null,
  });
  if (error) throw error;
  if (currentMember === undefined) return null;

  return (
    <CurrentMemberContext value={currentMember}>
      <RootNavigator>
        {!currentMember && (
          <>
            <RootStack.Screen name="FirstSync" component={FirstSyncScreen} />
            <RootStack.Screen name="CompanySetup" component={CompanySetupScreen} />
          </>
        )}
        {currentMember && (
          <>
            <RootStack.Screen name="Tabs" component={BottomTabs} options={{ animation: 'fade' }} />
            <RootStack.Screen name="Project" component={ProjectScreen} />
            <RootStack.Screen name="Task" component={TaskScreen} />
            <RootStack.Screen name="Alert" component={AlertScreen} options={{ animation: 'none' }} />
            <RootStack.Screen name="PhotoDrafts" component={PhotoDraftsScreen} options={PHOTO_OPTIONS} />
            <RootStack.Screen name="PhotoAnnotation" component={PhotoAnnotationScreen} options={PHOTO_OPTIONS} />
            <RootStack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={PHOTO_OPTIONS} />
            <RootStack.Screen name="Tool" component={ToolScreen} />
            <RootStack.Screen name="Permissions" component={PermissionsScreen} />
            <RootStack.Screen name="Licences" component={LicencesScreen} />
            <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} options={EDITOR_OPTIONS} />
          </>
        )}
        {currentMember && hasRole(currentMember.member, 'manager') && (
          <>
            <RootStack.Screen name="NewProject" component={NewProjectScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="EditProject" component={EditProjectScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="Crew" component={CrewScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="NewShift" component={NewShiftScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="NewAbsence" component={NewAbsenceScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="MemberMonth" component={MemberMonthScreen} />
            <RootStack.Screen name="NewTask" component={NewTaskScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="EditTask" component={EditTaskScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="Material" component={MaterialScreen} />
            <RootStack.Screen name="NewMaterialMove" component={NewMaterialMoveScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="EditMaterialMove" component={EditMaterialMoveScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="NewTool" component={NewToolScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="EditTool" component={EditToolScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="TypedEntry" component={TypedEntryScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="LogDraft" component={LogDraftScreen} options={DRAFT_OPTIONS} />
            <RootStack.Screen name="LogEntry" component={LogEntryScreen} />
            <RootStack.Screen name="EditLogEntry" component={EditLogEntryScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="LogSearch" component={LogSearchScreen} />
            <RootStack.Screen name="VisitorEntry" component={VisitorEntryScreen} options={VISITOR_OPTIONS} />
            <RootStack.Screen name="Countersign" component={CountersignScreen} options={VISITOR_OPTIONS} />
            <RootStack.Screen name="ProjectDetails" component={ProjectDetailsScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="Export" component={ExportScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="MemberProjects" component={MemberProjectsScreen} />
          </>
        )}
        {currentMember && hasRole(currentMember.member, 'owner') && (
          <>
            <RootStack.Screen name="CompanySettings" component={CompanySettingsScreen} />
            <RootStack.Screen name="EditCompany" component={EditCompanyScreen} options={EDITOR_OPTIONS} />
            <RootStack.Screen name="Ownership" component={OwnershipScreen} />
            <RootStack.Screen name="CloseCompany" component={CloseCompanyScreen} />
            <RootStack.Screen name="Members" component={MembersScreen} />
            <RootStack.Screen name="Member" component={MemberScreen} />
            <RootStack.Screen name="EditMember" component={EditMemberScreen} options={EDITOR_OPTIONS} />
          </>
        )}
        <RootStack.Group navigationKey={currentMember ? 'member' : 'none'}>
          <RootStack.Screen name="Sync" component={SyncScreen} />
          <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </RootStack.Group>
      </RootNavigator>
    </CurrentMemberContext>
  );
}
