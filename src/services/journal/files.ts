import { nameOfSaved } from '@topoff/core/food/savedFoods';
import { revisedBases } from '@topoff/core/journal/bases';
import { PROFILE_KEYS } from '@topoff/core/journal/profile';
import { definedOf } from '@topoff/core/journal/writeContext';
import type { AthleteFile } from '@topoff/core/schemas/sync';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { OutboxEntry } from '../../db/outbox';
import { createMemo } from '../memo';
import type { Outbox } from './outbox';
import { overlayOf } from './overlay';
import type { Replica } from './replica';

/** By athlete's id. */
export type Files = ReadonlyMap<string, AthleteFile>;

function fileWith(file: AthleteFile, { write, madeOn }: OutboxEntry): AthleteFile {
  const savedExcept = (id: string) => file.savedFoods.filter(food => food.id !== id);
  switch (write.kind) {
    case 'editProfile':
      return {
        ...file,
        athlete: { ...file.athlete, ...definedOf(write.body, PROFILE_KEYS) },
        bases: revisedBases(file.bases, write.body, madeOn),
      };
    case 'saveFood':
      return { ...file, savedFoods: [...savedExcept(write.body.food.id), write.body.food] };
    case 'deleteSavedFood':
      return { ...file, savedFoods: savedExcept(write.itemId) };
    default:
      return file;
  }
}

/** What journals hold besides their days. It is a store of its own, which a log leaves alone. */
export function createFiles(replica: Replica, outbox: Outbox) {
  const sorted = createMemo<AthleteFile>();

  function fileOf(athleteId: string, held: AthleteFile) {
    const entries = overlayOf(outbox.entries()).get(athleteId)?.entries ?? [];
    const file = entries.reduce(fileWith, held);
    return sorted(athleteId, [file], () => ({
      ...file,
      savedFoods: [...file.savedFoods].sort((a, b) => nameOfSaved(a).localeCompare(nameOfSaved(b))),
    }));
  }

  const current = (): Files =>
    new Map(
      replica.athleteIds().flatMap(id => {
        const held = replica.file(id);
        return held ? [[id, fileOf(id, held)]] : [];
      }),
    );
  const files = createStore(current);

  function updateFiles() {
    const now = current();
    if (!shallow(files.getState(), now)) {
      files.setState(now, true);
    }
  }

  return { files, updateFiles };
}
