import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { RootStack } from './stack';

export const signedOutScreens = (
  <>
    <RootStack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
    <RootStack.Screen name="SignIn" getComponent={() => SignInScreen} />
    <RootStack.Screen name="SignUp" getComponent={() => SignUpScreen} />
    <RootStack.Screen name="ForgotPassword" getComponent={() => ForgotPasswordScreen} />
    <RootStack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
    <RootStack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
  </>
);
