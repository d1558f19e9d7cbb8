import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { TokenVault } from '../services/adapters';
import { deviceFlags } from './deviceFlags';

const service = 'app.topoff.session';

async function clear() {
  await resetGenericPassword({ service });
}

export const tokenVault: TokenVault = {
  async read() {
    // The iOS keychain outlives the app, so a token that this install didn't save is a leftover.
    if (!(await deviceFlags.has('tokenSaved'))) {
      await clear();
      return null;
    }
    const saved = await getGenericPassword({ service });
    return saved ? saved.password : null;
  },
  async save(token) {
    await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await deviceFlags.set('tokenSaved');
  },
  clear,
};
