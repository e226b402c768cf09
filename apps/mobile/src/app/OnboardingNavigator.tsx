import type { ReactElement } from 'react';
import { PasswordResetScreen } from '../features/auth/PasswordResetScreen';
import { RegistrationScreen } from '../features/auth/RegistrationScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { CompanySetupScreen } from '../features/company/CompanySetupScreen';
import { DeleteAccountScreen } from '../features/profile/DeleteAccountScreen';
import { RootStack } from '../navigation/routes';
import { RootNavigator } from './RootNavigator';

/** The screens before the user is a member of a company. */
export function OnboardingNavigator({ hasAccount }: { hasAccount: boolean }): ReactElement {
  return (
    <RootNavigator>
      {hasAccount ? (
        <>
          <RootStack.Screen name="CompanySetup" component={CompanySetupScreen} />
          <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </>
      ) : (
        <>
          <RootStack.Screen name="SignIn" component={SignInScreen} />
          <RootStack.Screen name="Registration" component={RegistrationScreen} />
          <RootStack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      )}
    </RootNavigator>
  );
}
