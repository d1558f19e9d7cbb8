import { generateKeyPairSync } from 'node:crypto';
import { signIn } from '@topoff/core/api/auth';
import { listEntitlements, listProducts, redeemReceipt } from '@topoff/core/api/billing';
import { createTeam, getTeam } from '@topoff/core/api/teams';
import { decodeJwt } from 'jose';
import { createReceiptIssuer } from '../../../../dev/server/receipts';
import { grant } from '../../admin/grant';
import { redeem } from '../../services/billing';
import { readSettings, serverSettings } from '../../settings';
import { joinStaff, teamOf } from '../../test-utils/people';
import { PASSWORD, setUpTestApp } from '../../test-utils/testApp';

const t = setUpTestApp();
const purchaseOf = person => ({ userId: person.id, productId: 'team_monthly' });
const hand = (person, receipt) => t.call(person, redeemReceipt, { body: { receipt } });
const startTeam = person => t.call(person, createTeam, { body: { name: 'Sharks' } });
const LOCKED = { code: 'entitlement_required' };

test('a purchase unlocks teams, is there after a reinstall, and leaves data readable when it lapses', async () => {
  const coach = await t.signUp('coach');
  await expect(startTeam(coach)).rejects.toMatchObject(LOCKED);
  expect((await t.call(coach, listProducts)).items[0].id).toBe('team_monthly');
  const receipt = await t.ports.issueReceipt(purchaseOf(coach));
  await hand(coach, receipt);
  await hand(coach, receipt);
  const { id } = await startTeam(coach);

  const again = await t.call(null, signIn, { body: { email: coach.email, password: PASSWORD } });
  expect((await t.call(again, listEntitlements)).items).toEqual([
    { ...purchaseOf(coach), active: true, expiresAt: expect.stringMatching(/^2027-07-09/) },
  ]);

  t.clock.set('2027-07-11T00:00:00Z');
  await expect(startTeam(coach)).rejects.toMatchObject(LOCKED);
  await expect(hand(coach, receipt)).rejects.toMatchObject({ code: 'receipt_expired' });
  expect(await t.call(coach, getTeam, { params: { id } })).toMatchObject({ entitled: false });
});

test("a receipt from another issuer, an altered one or another account's grants nothing", async () => {
  const [coach, other] = [await t.signUp('coach'), await t.signUp('coach')];
  const theirs = await t.ports.issueReceipt(purchaseOf(other));
  const [header, , signature] = theirs.split('.');
  const claims = Buffer.from(JSON.stringify({ ...decodeJwt(theirs), sub: coach.id }));
  for (const receipt of [
    await createReceiptIssuer(t.clock).issue(purchaseOf(coach)),
    [header, claims.toString('base64url'), signature].join('.'),
    theirs,
    await t.ports.issueReceipt({ userId: coach.id, productId: 'club' }),
    'not a receipt',
  ]) {
    await expect(hand(coach, receipt)).rejects.toMatchObject({ code: 'receipt_invalid' });
  }
  expect((await t.call(coach, listEntitlements)).items).toEqual([]);
});

test('with no key, no receipt is accepted', async () => {
  const coach = await t.signUp('coach');
  const receipt = await t.ports.issueReceipt(purchaseOf(coach));
  await expect(
    redeem({ ...t.context, receiptKey: undefined }, coach.id, receipt),
  ).rejects.toMatchObject({ code: 'receipt_invalid' });
});

test('the key is read on one line too, and a wrong one is named at start', () => {
  const keyFrom = RECEIPT_PUBLIC_KEY =>
    readSettings(serverSettings.pick({ RECEIPT_PUBLIC_KEY: true }), { RECEIPT_PUBLIC_KEY })
      .RECEIPT_PUBLIC_KEY;
  const pemOf = key => key.export({ type: 'spki', format: 'pem' });
  const { receiptKey } = t.ports;
  expect(keyFrom(pemOf(receiptKey).replaceAll('\n', '\\n')).equals(receiptKey)).toBe(true);
  for (const wrong of ['secret', pemOf(generateKeyPairSync('ed25519').publicKey)]) {
    expect(() => keyFrom(wrong)).toThrow('RECEIPT_PUBLIC_KEY must be a P-256 public key');
  }
});

test("an owner's entitlement covers a colleague for that team alone", async () => {
  const [owner, colleague] = [await t.signUp('coach'), await t.signUp('dietitian')];
  const { id } = await teamOf(t, owner, []);
  await joinStaff(t, owner, id, colleague);
  expect(await t.call(colleague, listEntitlements)).toEqual({
    items: [],
    coverage: { own: false, teamIds: [id] },
  });
  await expect(startTeam(colleague)).rejects.toMatchObject(LOCKED);
});

test('an admin grants a club by email', async () => {
  const [coach, athlete] = [await t.signUp('coach'), await t.signUp('athlete')];
  await grant.run([` ${coach.email.toUpperCase()}`], t);
  expect((await t.call(coach, listEntitlements)).items).toMatchObject([
    { productId: 'club', active: true, expiresAt: null },
  ]);
  await expect(grant.run([], t)).rejects.toThrow('email address');
  await expect(grant.run(['nobody@example.com'], t)).rejects.toThrow('no account');
  await expect(grant.run([athlete.email], t)).rejects.toThrow("isn't a coach");
});
