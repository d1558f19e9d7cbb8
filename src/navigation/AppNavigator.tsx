import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { RecipeUnits } from '../components/meals/useAmountText';
import { StartingScreen } from '../screens/auth/StartingScreen';
import { useUnits } from '../state/usePreferences';
import { useSession } from '../state/useSession';
import { colors } from '../theme/tokens';
import { AccountEffects } from './AccountEffects';
import { setupScreens } from './setupScreens';
import { signedInScreens } from './signedInScreens';
import { signedOutScreens } from './signedOutScreens';
import { RootStack } from './stack';

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.mint, background: colors.page, card: colors.page },
};

const screenOptions = { headerShown: false };

function SignedInStack({ needsProfile }: { needsProfile: boolean }) {
  return (
    <RecipeUnits value={useUnits()}>
      <RootStack.Navigator screenOptions={screenOptions}>
        {needsProfile ? setupScreens : signedInScreens}
      </RootStack.Navigator>
    </RecipeUnits>
  );
}

export function AppNavigator() {
  const session = useSession();
  if (session.status === 'starting') {
    return <StartingScreen offline={session.offline} />;
  }
  if (session.status === 'signedOut') {
    return (
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <RootStack.Navigator screenOptions={screenOptions}>{signedOutScreens}</RootStack.Navigator>
      </NavigationContainer>
    );
  }
  const { user, needsProfile } = session;
  return (
    <NavigationContainer
      key={`${user.id} ${needsProfile}`}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <SignedInStack needsProfile={needsProfile} />
      <AccountEffects />
    </NavigationContainer>
  );
}
