import type { ReactElement } from 'react';
import { DeleteAccountScreen } from '../screens/auth/DeleteAccountScreen';
import { FirstSyncScreen } from '../screens/auth/FirstSyncScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WorkspaceSetupScreen } from '../screens/auth/WorkspaceSetupScreen';
import type { SessionStage } from '../store/selectors/session';
import { Stack, STACK_OPTIONS } from './stack';

/** The screens that come before a school is on the device. */
export function EntryStack({ stage }: { stage: Exclude<SessionStage, 'ready'> }): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {stage === 'signedOut' && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
      {stage === 'needsSchool' && (
        <>
          <Stack.Screen name="WorkspaceSetup" component={WorkspaceSetupScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      )}
      {stage === 'firstSync' && <Stack.Screen name="FirstSync" component={FirstSyncScreen} />}
    </Stack.Navigator>
  );
}
