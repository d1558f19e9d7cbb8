import { CrashBoundary } from './src/components/CrashBoundary';
import { UiRoot } from './src/components/UiRoot';
import { AppNavigator } from './src/navigation/AppNavigator';
import { SignOutButton } from './src/screens/auth/SignOutButton';
import type { Adapters } from './src/services/adapters';
import { DataProvider } from './src/state/DataProvider';

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <UiRoot adapters={adapters}>
      <DataProvider adapters={adapters}>
        <CrashBoundary onCrash={adapters.crashReporter.report} lastResort={SignOutButton}>
          <AppNavigator />
        </CrashBoundary>
      </DataProvider>
    </UiRoot>
  );
}
