import { userSchema, type Session } from '@topoff/core/schemas/user';
import { z } from 'zod';
import type { JsonStore } from './jsonStore';

const KEY = 'user';
const rowSchema = z.object({ user: userSchema, tokenEnd: z.string() });

/** Enough of a random token to tell it from another, and far too little to use. */
const endOf = (token: string) => token.slice(-6);

export async function readSignedInUser(device: JsonStore, token: string | null) {
  const row = await device.read(KEY, rowSchema);
  return row && { user: row.user, ownsToken: token !== null && row.tokenEnd === endOf(token) };
}

export const saveSignedInUser = (device: JsonStore, { user, token }: Session) =>
  device.write({ [KEY]: { user, tokenEnd: endOf(token) } });

export const removeSignedInUser = (device: JsonStore) => device.remove([KEY]);
