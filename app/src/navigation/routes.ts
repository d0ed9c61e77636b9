import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Today: undefined; Schedule: undefined; Members: undefined; Settings: undefined };

type OfMember = { memberId: string };

/** The id of a refused edit that the form is to correct. */
type Fixing = { fix?: string };

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ClassDetail: { classId: string };
  /** `rebook` is a cancelled class to copy. */
  ClassEditor: ({ classId?: string; date?: string; memberId?: string; rebook?: string } & Fixing) | undefined;
  FeedbackEditor: { classId: string; memberId?: string } & Fixing;
  MemberDetail: OfMember;
  MemberForm: (Partial<OfMember> & Fixing) | undefined;
  History: OfMember;
  FeedbackList: OfMember;
  Packages: OfMember;
  PackageForm: OfMember & { packageId?: string } & Fixing;
  PrivateSpace: OfMember & { classId?: string };
  MemoEditor: OfMember & { noteId?: string } & Fixing;
  PrepEditor: OfMember & { noteId?: string; classId?: string } & Fixing;
  Sync: undefined;
  DisplayName: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export type ScreenOf<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRoutes = (): NativeStackNavigationProp<Routes> =>
  useNavigation() as unknown as NativeStackNavigationProp<Routes>;
