import { useCrashConsent } from '../state/useCrashConsent';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function AccountEffects() {
  useCrashConsent();
  return null;
}
