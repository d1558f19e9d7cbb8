import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { StartingScreen } from '../screens/auth/StartingScreen';
import { useSession } from '../state/useSession';
import { colors } from '../theme/tokens';
import { AccountEffects } from './AccountEffects';
import { signedInScreens } from './signedInScreens';
import { signedOutScreens } from './signedOutScreens';
import { RootStack } from './stack';

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.mint, background: colors.page, card: colors.page },
};

const screenOptions = { headerShown: false };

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
  return (
    <NavigationContainer key={session.user.id} theme={theme} documentTitle={{ enabled: false }}>
      <RootStack.Navigator screenOptions={screenOptions}>{signedInScreens}</RootStack.Navigator>
      <AccountEffects />
    </NavigationContainer>
  );
}
