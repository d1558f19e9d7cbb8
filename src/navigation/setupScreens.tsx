import { AccountScreen } from '../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { RootStack } from './stack';

/** All that an athlete can reach until they have a profile. */
export const setupScreens = (
  <>
    <RootStack.Screen name="ProfileSetup" getComponent={() => ProfileSetupScreen} />
    <RootStack.Screen name="Account" getComponent={() => AccountScreen} />
    <RootStack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
    <RootStack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
  </>
);
