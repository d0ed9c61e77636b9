import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChangePasswordScreen } from '../features/account/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { ResetPasswordScreen } from '../features/account/ResetPasswordScreen';
import { SignInScreen } from '../features/account/SignInScreen';
import { SignUpScreen } from '../features/account/SignUpScreen';
import { ClassDetailScreen } from '../features/classes/ClassDetailScreen';
import { ClassEditorScreen } from '../features/classes/ClassEditorScreen';
import { FeedbackEditorScreen } from '../features/feedback/FeedbackEditorScreen';
import { FeedbackListScreen } from '../features/feedback/FeedbackListScreen';
import { HistoryScreen } from '../features/feedback/HistoryScreen';
import { MemberDetailScreen } from '../features/members/MemberDetailScreen';
import { MemberFormScreen } from '../features/members/MemberFormScreen';
import { MemoEditorScreen } from '../features/notes/MemoEditorScreen';
import { PrepEditorScreen } from '../features/notes/PrepEditorScreen';
import { PrivateSpaceScreen } from '../features/notes/PrivateSpaceScreen';
import { PackageFormScreen } from '../features/packages/PackageFormScreen';
import { PackagesScreen } from '../features/packages/PackagesScreen';
import { DisplayNameScreen } from '../features/settings/DisplayNameScreen';
import { SyncScreen } from '../features/sync/SyncScreen';
import { QuestionHost } from '../ui/questions';
import { useColors } from '../ui/theme';
import { signedInLinking, signedOutLinking } from './linking';
import type { Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

function Navigation({ linking, children }: { linking: LinkingOptions<Routes>; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ formatter: () => t('account.appName') }}>
      <QuestionHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
      </QuestionHost>
    </NavigationContainer>
  );
}

export function SignedOutStack(): ReactNode {
  return (
    <Navigation linking={signedOutLinking}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Navigation>
  );
}

export function SignedInStack(): ReactNode {
  return (
    <Navigation linking={signedInLinking}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
      <Stack.Screen name="ClassEditor" component={ClassEditorScreen} />
      <Stack.Screen name="FeedbackEditor" component={FeedbackEditorScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="FeedbackList" component={FeedbackListScreen} />
      <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
      <Stack.Screen name="MemberForm" component={MemberFormScreen} />
      <Stack.Screen name="Packages" component={PackagesScreen} />
      <Stack.Screen name="PackageForm" component={PackageFormScreen} />
      <Stack.Screen name="PrivateSpace" component={PrivateSpaceScreen} />
      <Stack.Screen name="MemoEditor" component={MemoEditorScreen} />
      <Stack.Screen name="PrepEditor" component={PrepEditorScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Navigation>
  );
}
