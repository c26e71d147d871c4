import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LessonValues } from '../domain/plans/planForm';
import type { SectionField } from '../domain/plans/planView';
import type { Tag } from './records';

/** The plan with `planId`, or else a new one, which starts with `lesson` if given. */
export interface PlanTarget {
  planId?: string;
  lesson?: LessonValues;
}

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: { email: string };
  WorkspaceSetup: undefined;
  DeleteAccount: undefined;
  FirstSync: undefined;

  Home: undefined;
  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  LeaveSchool: undefined;
  DeleteData: undefined;
  EditSchool: undefined;
  Members: undefined;
  MemberDetail: { memberId: string };
  RemoveMember: { memberId: string };
  Invites: undefined;
  SyncStatus: undefined;

  Library: { isSearchFocused?: boolean; isTagged?: boolean } | undefined;
  /** With `copiesToAdd` it offers to add that many copies, for an ISBN that was entered again. */
  BookDetail: { bookId: string; copiesToAdd?: number };
  /** Without `bookId` it adds a book; a given `isbn` is filled in and looked up. */
  BookEditor: { bookId?: string; isbn?: string } | undefined;
  ImportBooks: undefined;
  Scanner: undefined;

  Classes: undefined;
  ClassDetail: { classId: string };
  Analytics: undefined;

  Tags: { bookId?: string } | undefined;
  TagDetail: { tagId: string };
  Templates: { bookIds?: string[] } | undefined;
  /** With `tagId` it edits that tag; several `bookIds` make one tag for each book. */
  TagEditor: { tagId?: string; templateId?: Tag['templateId']; bookIds?: string[] } | undefined;
  PrintSheet: { tagIds: string[] };
  RecentFiles: undefined;

  Plans: undefined;
  PlanEditor: PlanTarget | undefined;
  PlanSection: { target: PlanTarget; field: SectionField };
  AiPlan: { lesson: LessonValues; topic: string } | undefined;
  ExportPlans: undefined;

  Timetable: undefined;
  SlotGenerator: undefined;
  SlotTimes: undefined;
  /** Without `entryId` it adds an entry. `date` is the day whose plan an own entry links to. */
  EntryEditor: {
    slotId: string;
    entryId?: string;
    classId?: string;
    teacherId?: string;
    date?: string;
  };
  BulkAssign: { classId?: string; teacherId?: string };
};

export type RouteName = keyof RootStackParamList;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` without a type argument.
    interface RootParamList extends RootStackParamList {}
  }
}
