import { z } from 'zod';
import type { JsonStore } from './jsonStore';

// Android can't read back a value of about 2 MB, and a character takes up to three bytes.
const CHUNK_LENGTH = 200_000;

const chunkCountSchema = z.int().min(0).max(900);

const chunkKeys = (key: string, length: number) =>
  Array.from({ length }, (_, index) => `chunk/${key}#${index}`);

const storedChunkKeys = async (store: JsonStore, key: string) =>
  chunkKeys(key, (await store.read(key, chunkCountSchema)) ?? 0);

export async function readLongText(store: JsonStore, key: string) {
  const keys = await storedChunkKeys(store, key);
  const { values } = await store.readMany(keys, z.string());
  return keys.length > 0 && values.size === keys.length ? [...values.values()].join('') : undefined;
}

export async function saveLongText(store: JsonStore, key: string, text: string) {
  const before = await storedChunkKeys(store, key);
  const keys = chunkKeys(key, Math.ceil(text.length / CHUNK_LENGTH));
  const chunks = keys.map((chunkKey, index) => [
    chunkKey,
    text.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  ]);
  if (await store.write({ [key]: keys.length, ...Object.fromEntries(chunks) })) {
    await store.remove(before.slice(keys.length));
  }
}

export async function removeLongText(store: JsonStore, key: string) {
  await store.remove([key, ...(await storedChunkKeys(store, key))]);
}
