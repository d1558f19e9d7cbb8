import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../services/adapters';

type CrashlyticsCall = (api: typeof Crashlytics, instance: Crashlytics.Crashlytics) => unknown;

/** Firebase is linked only in builds that have its config file, and can't be imported in others. */
async function withCrashlytics(call: CrashlyticsCall) {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return;
  }
  try {
    const api: typeof Crashlytics = require('@react-native-firebase/crashlytics');
    await call(api, api.getCrashlytics());
  } catch (error) {
    console.warn('Crashlytics is unavailable.', error);
  }
}

/** A message can quote a weight or an address, so only the error's type and frames are kept. */
function withoutMessage(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`Thrown ${typeof thrown}`);
  }
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  const error = new Error(thrown.name);
  error.stack = [thrown.name, ...frames].join('\n');
  return error;
}

export const crashReporter: CrashReporter = {
  setEnabled(enabled) {
    void withCrashlytics((api, instance) => api.setCrashlyticsCollectionEnabled(instance, enabled));
  },
  report(error) {
    void withCrashlytics((api, instance) => {
      if (instance.isCrashlyticsCollectionEnabled) {
        api.recordError(instance, withoutMessage(error));
      }
    });
  },
};

/** Applies the same privacy rules to the crashes that Crashlytics catches by itself. */
export function guardAutomaticCrashReports() {
  void withCrashlytics(async (api, instance) => {
    const crashlyticsHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      crashlyticsHandler(withoutMessage(error), isFatal),
    );
    // While it is off, Crashlytics keeps crashes on the phone and would send them once it is on.
    if (!instance.isCrashlyticsCollectionEnabled) {
      await api.deleteUnsentReports(instance);
    }
  });
}
