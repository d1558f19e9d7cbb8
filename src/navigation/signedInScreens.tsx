import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { RoleTabs } from './RoleTabs';
import { RootStack } from './stack';

export const signedInScreens = (
  <>
    <RootStack.Screen name="Tabs" component={RoleTabs} />

    {/* The day */}

    {/* Food */}

    {/* Training */}

    {/* Goals and messages */}

    {/* Following athletes */}

    {/* Teams */}

    {/* Meal plans */}

    {/* Links and family */}

    {/* Profile and account */}
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
  </>
);
