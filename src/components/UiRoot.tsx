import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../i18n/i18n';
import type { UiAdapters } from '../services/adapters/ui';
import { colors } from '../theme/tokens';
import { ToastHost } from './ToastHost';
import { UiAdaptersProvider } from './UiAdaptersProvider';

/** Every provider that the primitives need. */
export function UiRoot({ adapters, children }: { adapters: UiAdapters; children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <UiAdaptersProvider adapters={adapters}>
            <ToastHost>{children}</ToastHost>
          </UiAdaptersProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
