import { expect } from '@playwright/test';
import { addChild } from '@topoff/core/api/children';
import type { ProfileInput } from '@topoff/core/schemas/profile';
import type { Api, Person } from './api';
import type { Phone } from './Phone';

export async function openLinks(phone: Phone) {
  await phone.tap(/^Settings/, 'tab');
  await phone.tap(/^Invite \/ Link/);
}

/** A row whose name goes on with a role or a team. */
export const personRow = (phone: Phone, name: string) =>
  phone.control('button', new RegExp(`^${name}`));

export async function openChild(phone: Phone, name: string) {
  await openLinks(phone);
  await personRow(phone, name).click();
}

export const codeCard = ({ page }: Phone) => page.getByRole('img', { name: /^Code / });

export const shownCode = async (phone: Phone) => String(await codeCard(phone).textContent());

/** Types it as people do: in lower case, with spaces. */
export async function typeCode(phone: Phone, code: string) {
  await phone.type('Code', ` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());
  await phone.tap('Continue');
}

export async function enterCode(phone: Phone, code: string) {
  await phone.tap(/^Enter a .*code$/);
  await typeCode(phone, code);
}

export async function askToUnlink(phone: Phone, name: string) {
  await personRow(phone, name).click();
  await phone.tap('Unlink');
  await expect(phone.control('button', 'Yes, unlink')).toBeVisible();
}

/** Taps a share button, and gives what the phone's share sheet was handed. */
export async function sharedText(phone: Phone, button: string) {
  await phone.tap(button);
  const text = await phone.page.locator('dialog p').textContent();
  await phone.page.locator('dialog').getByRole('button', { name: 'Close' }).click();
  return String(text);
}

const NINE_YEAR_OLD = {
  birthDate: '2018-03-14',
  sex: 'm',
  heightCm: 137,
  weightKg: 31,
  sport: 'Soccer',
  level: 'recreational',
  wakeTime: '07:00',
  timeZone: 'America/Chicago',
} as const;

export async function managedChild(
  api: Api,
  parent: Person,
  displayName: string,
  profile: Partial<ProfileInput> = {},
) {
  const { userId } = await api.call(parent, addChild, {
    body: { displayName, profile: { ...NINE_YEAR_OLD, ...profile }, consent: true },
  });
  return userId;
}
