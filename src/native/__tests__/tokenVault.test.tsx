import { device } from '../../test-utils/native/nativeModules';
import { tokenVault } from '../tokenVault';

test("an earlier install's token is erased, and this one's stays on the device until cleared", async () => {
  device.keychain.set('app.topoff.session', { password: 'left behind' });
  expect(await tokenVault.read()).toBeNull();
  expect(device.keychain.size).toBe(0);

  await tokenVault.save('fresh');
  expect(await tokenVault.read()).toBe('fresh');
  expect([...device.keychain.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
  ]);

  await tokenVault.clear();
  expect(await tokenVault.read()).toBeNull();
});
