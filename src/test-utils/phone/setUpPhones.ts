import type { User } from '@topoff/core/schemas/user';
import { setUpTestApp } from '../../../server/src/test-utils/testApp';
import { createTestPhone, type TestPhone } from './testPhone';

/** An in-memory server for a file's tests, and phones that are switched off after each. */
export function setUpPhones() {
  const server = setUpTestApp({ store: 'memory', limitFactor: Infinity });
  const phones: TestPhone[] = [];

  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(phone => phone.sessions().stop()));
    expect(used.flatMap(phone => phone.crashes)).toEqual([]);
  });

  function newPhone() {
    const phone = createTestPhone(server);
    phones.push(phone);
    return phone;
  }

  async function phoneOf(user: User) {
    const phone = newPhone();
    await phone.signIn(user);
    phone.requests.length = 0;
    return phone;
  }

  return { server, newPhone, phoneOf };
}
