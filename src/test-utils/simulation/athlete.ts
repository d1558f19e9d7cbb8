import assert from 'node:assert/strict';
import { shiftDate, toTime } from '@topoff/core/dates';
import type { Undo } from '../../services/journal/actions';
import { drink, food } from '../phone/drafts';
import type { TestPhone } from '../phone/testPhone';
import type { Dice } from './dice';
import type { Intent, Thing } from './model';
import { screenOf } from './things';

export interface Ledger {
  /** A number that no other write has. */
  unique(): number;
  /** `key` is how the intent's request is recognized on its way to the server. */
  saved(key: string, intent: Intent): void;
}

const START_TIMES = ['07:00', '12:00', '17:00'];

/** Somebody using one phone. Each move notes what it meant, and checks that the phone shows it. */
export function createAthlete(phone: TestPhone, dice: Dice, ledger: Ledger) {
  let lastUndo: { undo: Undo; account: unknown; deletes: string[] } | undefined;

  return async function move() {
    const before = await screenOf(phone);
    if (!before) return;
    const actions = phone.actions();
    const madeOn = phone.today();
    const number = ledger.unique();
    const mark = `m${number}`;
    const past = shiftDate(madeOn, -dice.below(2));
    const coming = shiftDate(madeOn, dice.below(3));
    const startTime = dice.pick(START_TIMES);
    const log = dice.pick(
      before.days.flatMap(day => [...day.foodLogs, ...day.drinkLogs]).sort(byName),
    );
    const workout = dice.pick(before.things.filter(thing => thing.startTime).sort(byMark));
    const following = dice.below(3) === 0;
    const scope = following ? 'following' : 'one';

    const shown = async () => (await screenOf(phone))!.things;
    const fresh = async () =>
      (await shown()).filter(({ id }) => !before.things.some(old => old.id === id));

    async function noteNewLogs(count: number) {
      const added = await fresh();
      assert.equal(added.length, count, 'a saved log is not shown');
      added.forEach(thing => ledger.saved(thing.id, { does: 'add', things: [thing], madeOn }));
      return added.map(({ id }) => id);
    }

    async function noteDeletes(ids: string[], onward = false) {
      const intentOf = (id: string): Intent => ({ does: 'delete', id, following: onward, madeOn });
      ids.forEach(id => ledger.saved(`delete ${id} ${onward}`, intentOf(id)));
      assert(!(await shown()).some(({ id }) => ids.includes(id)), 'a deleted item is still shown');
    }

    async function noteMarked(value: string, intent: Intent) {
      ledger.saved(value, intent);
      assert(
        (await shown()).some(thing => thing.mark === value),
        'a saved change is not shown',
      );
    }
    const notePut = (thing: Thing) => noteMarked(thing.mark, { does: 'put', thing, madeOn });

    const offerUndo = (undo: Undo, deletes: string[]) =>
      (lastUndo = { undo, account: phone.account(), deletes });

    const moves = {
      async logDrink() {
        offerUndo(await actions.logDrink(drink(past, 250, mark)), await noteNewLogs(1));
      },
      async logTwoFoods() {
        const undo = await actions.logFood(food(past, mark), food(past, `${mark}b`));
        offerUndo(undo, await noteNewLogs(2));
      },
      async editLog() {
        if (!log) return;
        await ('slot' in log
          ? actions.editFoodLog(log, food(past, mark))
          : actions.editDrinkLog(log, drink(past, 500, mark)));
        await noteMarked(mark, { does: 'edit', id: log.id, patch: { mark, date: past }, madeOn });
      },
      async deleteLog() {
        if (!log) return;
        offerUndo(
          await ('slot' in log ? actions.deleteFoodLog(log) : actions.deleteDrinkLog(log)),
          [],
        );
        await noteDeletes([log.id]);
      },
      async undo() {
        if (lastUndo?.account !== phone.account()) return;
        const { undo, deletes } = lastUndo;
        lastUndo = undefined;
        await undo();
        await (deletes.length > 0 ? noteDeletes(deletes) : noteNewLogs(1));
      },
      async addWorkout() {
        const daily = { weekdays: [1, 2, 3, 4, 5, 6, 7], until: shiftDate(coming, 2) };
        const details = { type: mark, date: coming, startTime, durationMin: 60 };
        await actions.addWorkout({
          ...details,
          intensity: 'high',
          repeat: dice.pick([daily, undefined]),
        });
        await noteMarked(mark, { does: 'add', things: await fresh(), madeOn });
      },
      async editWorkout() {
        if (!workout) return;
        const { id, date = '' } = workout;
        const moved = following ? { startTime } : { startTime, date: coming };
        await actions.editWorkout({ id, date }, { ...moved, type: mark, scope });
        await noteMarked(mark, { does: 'edit', id, patch: { ...moved, mark }, following, madeOn });
      },
      async deleteWorkout() {
        if (!workout) return;
        await actions.deleteWorkout({ id: workout.id, date: workout.date! }, scope);
        await noteDeletes([workout.id], following);
      },
      async setWakeTime() {
        await actions.setWakeTime(coming, toTime(300 + number));
        await notePut({ id: `wake ${coming}`, mark: toTime(300 + number) });
      },
      async swap() {
        await actions.setSwap(coming, 'lunch', mark);
        await notePut({ id: `lunch ${coming}`, mark });
      },
      async saveFood() {
        const id = dice.pick([mark, ...before.savedFoods.map(saved => saved.id)]);
        await actions.saveFood({ id, kind: 'food', serving: food(past, mark).serving });
        await notePut({ id, mark });
      },
      async deleteSavedFood() {
        const saved = dice.pick(before.savedFoods);
        if (!saved) return;
        await actions.deleteSavedFood(saved.id);
        await noteDeletes([saved.id]);
      },
      async weigh() {
        await actions.editProfile({ weightKg: 60 + number });
        ledger.saved(String(60 + number), { does: 'weigh', kg: 60 + number, madeOn });
      },
    };
    await dice.pick([...Object.values(moves), moves.logDrink, moves.editLog, moves.addWorkout])();
  };
}

// Ids are random, so a seed picks by these instead.
const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);
const byMark = (a: Thing, b: Thing) => a.mark.localeCompare(b.mark);
