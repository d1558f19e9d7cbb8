import { createAsyncStorage } from '@react-native-async-storage/async-storage';

type DeviceFlag = 'tokenSaved' | 'notificationsAsked';

const storage = createAsyncStorage('install');

/** Facts about this install, whoever is signed in. Uninstalling forgets them. */
export const deviceFlags = {
  has: async (flag: DeviceFlag) => (await storage.getItem(flag)) !== null,
  set: (flag: DeviceFlag) => storage.setItem(flag, 'true'),
};
