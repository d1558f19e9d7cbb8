import type { JsonStore } from '../db/jsonStore';
import { readPreferences, savePreferences } from '../db/preferences';
import { storedState } from './storedState';

export const openPreferences = async (own: JsonStore) =>
  storedState(await readPreferences(own), next => savePreferences(own, next));
