import type { LinkingOptions } from '@react-navigation/native';
import type { Routes } from './routes';

export const signedOutLinking: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'SignIn',
    screens: { SignIn: 'sign-in', ResetPassword: 'reset-password', SignUp: 'sign-up' },
  },
};

export const signedInLinking: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: 'today', Schedule: 'schedule', Members: 'members', Settings: 'settings' } },
      ClassEditor: 'class-editor/:classId?',
      ClassDetail: 'classes/:classId',
      FeedbackEditor: 'classes/:classId/feedback',
      MemberForm: 'member-form/:memberId?',
      MemberDetail: 'members/:memberId',
      History: 'members/:memberId/history',
      FeedbackList: 'members/:memberId/feedback',
      Packages: 'members/:memberId/packages',
      PackageForm: 'members/:memberId/package-form/:packageId?',
      PrivateSpace: 'members/:memberId/private-space',
      MemoEditor: 'members/:memberId/memo/:noteId?',
      PrepEditor: 'members/:memberId/preparation/:noteId?',
      Sync: 'sync',
      DisplayName: 'settings/name',
      ChangePassword: 'settings/password',
      DeleteAccount: 'settings/delete-account',
      // Not the signed-out addresses, or signing in would lead straight back to them.
      SignIn: 'settings/sign-in',
      ResetPassword: 'settings/reset-password',
    },
  },
};
