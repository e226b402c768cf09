import type {
  AlertTarget,
  Day,
  DayRange,
  MaterialDirection,
  MaterialMove,
  MaterialUnit,
  Member,
  Project,
  ReportType,
  Tool,
} from '@logbook/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { MaterialTopTabScreenProps } from '@react-navigation/material-top-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack';

/** React Navigation needs an index signature on its parameter lists, which a mapped type has and an interface lacks. */
type ParamList<Routes> = { [Name in keyof Routes]: Routes[Name] };

export type BottomTabParams = ParamList<{
  Home: undefined;
  Projects: undefined;
  Attendance: { day?: Day; shiftId?: string } | undefined;
  Tools: undefined;
  Profile: undefined;
}>;

export type ProjectTabParams = ParamList<{
  Log: { day?: Day } | undefined;
  Tasks: undefined;
  Photos: undefined;
  Materials: undefined;
  Chat: undefined;
}>;

type RootStackParams = ParamList<{
  SignIn: undefined;
  Registration: { email: string };
  PasswordReset: { email: string };
  CompanySetup: undefined;
  FirstSync: undefined;
  Tabs: NavigatorScreenParams<BottomTabParams> | undefined;
  Sync: undefined;
  Permissions: undefined;
  Licences: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  CompanySettings: undefined;
  EditCompany: undefined;
  Ownership: { isDeletingAccount: boolean };
  CloseCompany: undefined;
  Members: undefined;
  Member: { uid: string };
  EditMember: { member: Member };
  MemberProjects: { uid: string };
  Project: { projectId: string } | ({ projectId: string } & NavigatorScreenParams<ProjectTabParams>);
  NewProject: undefined;
  EditProject: { projectId: string };
  PhotoDrafts: { draftIds: string[] };
  PhotoAnnotation: { photoId: string };
  PhotoViewer: { photoId: string } & ({ projectId: string } | { photoIds: string[] });
  Crew: { direction: 'in' | 'out'; projectId: string };
  NewShift: { day: Day; projectId: string };
  NewAbsence: { day: Day };
  MemberMonth: { uid: string; day?: Day };
  Task: { projectId: string; taskId: string };
  NewTask: { projectId: string };
  EditTask: { projectId: string; taskId: string };
  Alert: { target: AlertTarget };
  Material: { projectId: string; stockKey: string };
  NewMaterialMove: { projectId: string; direction: MaterialDirection; name?: string; unit?: MaterialUnit };
  EditMaterialMove: { move: MaterialMove };
  Tool: { toolId: string };
  NewTool: undefined;
  EditTool: { tool: Tool };
  TypedEntry: { projectId: string; day: Day };
  LogDraft: { draftId: string };
  LogEntry: { entryId: string };
  EditLogEntry: { entryId: string };
  LogSearch: { projectId: string };
  VisitorEntry: { projectId: string; day: Day };
  Countersign: { projectId: string; day: Day };
  ProjectDetails: { projectId: string };
  Export: { type?: ReportType; projectId?: string; range?: DayRange } | undefined;
}>;

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>;

export type BottomTabProps<Name extends keyof BottomTabParams> = CompositeScreenProps<
  BottomTabScreenProps<BottomTabParams, Name>,
  ScreenProps<'Tabs'>
>;

export type ProjectTabProps<Name extends keyof ProjectTabParams> = { project: Project } & CompositeScreenProps<
  MaterialTopTabScreenProps<ProjectTabParams, Name>,
  ScreenProps<'Project'>
>;

export const RootStack = createNativeStackNavigator<RootStackParams>();

type RootStackNavigator = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackNavigator {}
}
