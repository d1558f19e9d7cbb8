import { expect } from '@playwright/test';
import { getProfile } from '@topoff/core/api/profile';
import { FIRST_PHONE, settingKey } from '../../dev/standIns/phoneSettings';
import { PASSWORD, type Api, type Person } from './api';
import type { Phone } from './Phone';

export const expectHeading = (phone: Phone, title: string | RegExp) =>
  expect(phone.control('heading', title)).toBeVisible();

export const profileOf = (api: Api, person: Person, id = person.id) =>
  api.call(person, getProfile, { params: { id } });

export const crashReportsOn = ({ page }: Phone) =>
  page.evaluate(key => localStorage.getItem(key) === 'on', settingKey(FIRST_PHONE, 'crashReports'));

/** From the Welcome screen. */
export async function signInAs(phone: Phone, email: string, password = PASSWORD) {
  await phone.tap('Sign in');
  await phone.type('Email', email);
  await phone.type('Password', password);
  await phone.tap('Sign in');
}

export async function openAccount(phone: Phone) {
  await phone.tap(/^Settings/, 'tab');
  await phone.tap(/^Account/);
}

export async function typeBirthDate(phone: Phone, month: string, day: string, year: string) {
  await phone.type('Month', month);
  await phone.type('Day', day);
  await phone.type('Year', year);
}

export async function continueTo(phone: Phone, title: string | RegExp) {
  await phone.tap('Continue');
  await expectHeading(phone, title);
}

/** Takes a young soccer player through the setup's steps, as far as the allergies. */
export async function describeChild(phone: Phone, birthYear: string) {
  await typeBirthDate(phone, '3', '14', birthYear);
  await phone.tap('Male', 'radio');
  await continueTo(phone, /height and weight$/);
  await phone.tap('Imperial', 'tab');
  await phone.type('Height, feet', '4');
  await phone.type('Height, inches', '6');
  await phone.type('Weight', '68');
  await continueTo(phone, /sport\?$/);
  await phone.tap('Soccer', 'radio');
  await phone.tap('Recreational', 'radio');
  await continueTo(phone, /day start\?$/);
  await continueTo(phone, 'Any foods to avoid?');
}
