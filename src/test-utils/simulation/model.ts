// What the user's actions should add up to. It uses nothing from the app, core/ or the server.

export interface Thing {
  id: string;
  /** A value that no other write has, so it tells which write was the last. */
  mark: string;
  date?: string;
  startTime?: string;
  seriesId?: string | null;
}

export type Intent = { madeOn: string } & (
  | { does: 'add'; things: Thing[] }
  | { does: 'edit'; id: string; patch: Partial<Thing>; following?: boolean }
  | { does: 'delete'; id: string; following?: boolean }
  | { does: 'put'; thing: Thing }
  | { does: 'weigh'; kg: number }
);

export function createModel(firstKg: number) {
  /** Deleted ones too. */
  const things = new Map<string, Thing>();
  const deleted = new Set<string>();
  const deletedOnward = new Set<string>();
  const weighings = [{ from: '', kg: firstKg }];
  const done = new Set<Intent>();

  const living = () => [...things.values()].filter(({ id }) => !deleted.has(id));

  const scopeOf = (target: Thing, following?: boolean) =>
    following && target.seriesId
      ? living().filter(each => each.seriesId === target.seriesId && each.date! >= target.date!)
      : [target];

  /** The simulation's workouts either start together or are hours apart. */
  function place(planned: Thing[]) {
    const others = living().filter(other => !planned.some(({ id }) => id === other.id));
    const clashes = planned.some(({ date, startTime }) =>
      others.some(other => startTime && other.date === date && other.startTime === startTime),
    );
    if (!clashes) planned.forEach(thing => things.set(thing.id, thing));
    return !clashes;
  }

  function carryOut(intent: Intent): boolean {
    switch (intent.does) {
      case 'add': {
        const end = intent.things.findIndex(({ id }) => deletedOnward.has(id));
        const wanted = end < 0 ? intent.things : intent.things.slice(0, end);
        return place(wanted.filter(({ id }) => !deleted.has(id)));
      }
      case 'edit': {
        const target = living().find(({ id }) => id === intent.id);
        if (!target || (target.startTime && target.date! < intent.madeOn)) return false;
        return place(scopeOf(target, intent.following).map(each => ({ ...each, ...intent.patch })));
      }
      case 'delete': {
        const target = things.get(intent.id);
        if (target && !deletedOnward.has(intent.id)) {
          scopeOf(target, intent.following).forEach(({ id }) => deleted.add(id));
        }
        deleted.add(intent.id);
        if (intent.following) deletedOnward.add(intent.id);
        return true;
      }
      case 'put':
        return place([intent.thing]);
      case 'weigh':
        return weighings.push({ from: intent.madeOn, kg: intent.kg }) > 0;
    }
  }

  return {
    living,
    tookEffect: (intent: Intent) => done.has(intent),
    kgOn: (date: string) => weighings.filter(({ from }) => from <= date).at(-1)!.kg,

    /** An intent takes effect once: on the first arrival at the server at which it can. */
    arrive(intent: Intent) {
      if (!done.has(intent) && carryOut(intent)) done.add(intent);
    },
  };
}
