import type { Repositories } from '../../store/store';

/** Remembers the edit, unless the transaction is refused. One without an id is always applied. */
export async function isRepeatedEdit(
  tx: Repositories,
  athleteId: string,
  editId: string | undefined,
): Promise<boolean> {
  return editId !== undefined && (await tx.replays.add([athleteId], [`edit:${editId}`])) === 0;
}
