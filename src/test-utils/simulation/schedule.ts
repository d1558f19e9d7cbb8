import assert from 'node:assert/strict';
import { MS_PER_HOUR } from '@topoff/core/dates';
import { Refusal } from '@topoff/core/refusal';
import type { User } from '@topoff/core/schemas/user';
import { sha256 } from '../../../server/src/services/secrets';
import { addAthlete, NOW, PROFILE } from '../../../server/src/test-utils/stores';
import type { TestApp } from '../../../server/src/test-utils/testApp';
import { settle } from '../phone/phone';
import { createTestPhone } from '../phone/testPhone';
import type { WireRequest } from '../phone/wire';
import { createAthlete } from './athlete';
import { createDice, type Dice } from './dice';
import { createModel, type Intent } from './model';
import { createNetwork } from './network';
import { screenOf } from './things';
import { assertConverged } from './verdict';

const STEPS = 70;
const ZONES = ['America/Los_Angeles', 'America/New_York', 'Europe/Berlin', 'Asia/Tokyo'];

export type Tally = Record<string, number>;

interface World {
  server: TestApp;
  user: User;
  dice: Dice;
  model: ReturnType<typeof createModel>;
  /** What anybody has deleted, whether or not the server knows yet. */
  doomed: Set<string>;
  count(event: string): void;
  unique(): number;
}

function keyOf({ method, url, payload = '{}' }: WireRequest) {
  const body = JSON.parse(payload);
  if (method === 'DELETE') {
    return `delete ${url.split('?')[0]!.split('/').at(-1)} ${url.includes('scope=following')}`;
  }
  const named = body.serving ?? body.beverage ?? body.food?.serving;
  return String(
    body.type ?? body.id ?? named?.name ?? body.wakeTime ?? body.mealId ?? body.weightKg,
  );
}

async function createPlayer({ server, user, dice, model, doomed, count, unique }: World) {
  const phone = createTestPhone(server);
  await phone.signIn(user);
  const intents = new Map<string, Intent>();
  const unsent: Intent[] = [];
  const myLogs = new Set<string>();
  const myDeletes = new Set<string>();
  let refusalsSeen = '';

  const network = createNetwork(phone, dice, request => {
    const intent = intents.get(keyOf(request));
    if (!intent) return;
    if (unsent.indexOf(intent) > 0) phone.crashes.push(new Error('a write overtook another'));
    if (unsent[0] === intent) unsent.shift();
    else count('repeats');
    model.arrive(intent);
  });

  const move = createAthlete(phone, dice, {
    unique,
    saved(key, intent) {
      if (intents.has(key)) return;
      count('writes');
      intents.set(key, intent);
      unsent.push(intent);
      if (intent.does === 'add' && intent.things[0]?.id === key) myLogs.add(key);
      if (intent.does === 'delete') [myDeletes, doomed].forEach(ids => ids.add(intent.id));
    },
  });

  const signedIn = () => phone.sessions().store.getState().status === 'signedIn';

  const events = {
    move,
    async flow() {
      for (let legs = 1 + dice.below(8); legs > 0; legs--) await network.advance().then(settle);
    },
    lose: network.lose,
    fail: network.fail,
    echo: network.echo,
    sync() {
      void phone.account().sync.run();
    },
    async restart() {
      // Or else a start that has to ask whose token it holds would wait for the schedule.
      phone.online = false;
      await phone.restart();
      phone.online = true;
    },
    async kill() {
      phone.disk.writesLeft = dice.below(3);
      await events.flow();
      await events.restart();
    },
    expire: () => server.store.sessions.remove(sha256(phone.token!)),
    signOut: () => phone.sessions().signOut(),
    fillDisk: () => (phone.disk.full = true),
    freeDisk: () => (phone.disk.full = false),
    hoursPass: () => server.clock.advance((4 + dice.below(16)) * MS_PER_HOUR),
    travel() {
      phone.timeZone = dice.pick(ZONES);
      [true, false].forEach(phone.sessions().setOnScreen);
    },
    async answerRefusal() {
      const { outbox } = phone.account();
      await dice.pick([outbox.retry, outbox.dismiss])(phone.outbox('refused')[0]?.id ?? '');
    },
  };

  async function checkScreen() {
    assert.deepEqual(phone.crashes, []);
    const ids = (await screenOf(phone))?.things.map(({ id }) => id);
    if (signedIn()) refusalsSeen += JSON.stringify(phone.outbox('refused').map(e => e.write));
    if (!ids) return;
    assert.equal(new Set(ids).size, ids.length, 'an item is shown twice');
    assert(!ids.some(id => myDeletes.has(id)), 'a deleted item came back');
    assert(
      [...myLogs].every(id => doomed.has(id) || ids.includes(id)),
      'a saved log vanished',
    );
  }

  return {
    phone,
    async step() {
      // prettier-ignore
      const name = dice.weighted<keyof typeof events>([
        [34, 'move'], [26, 'flow'], [5, 'lose'], [3, 'fail'], [5, 'echo'], [7, 'sync'],
        [2, 'restart'], [3, 'kill'], [1, 'expire'], [1, 'signOut'], [1, 'fillDisk'],
        [6, 'freeDisk'], [2, 'hoursPass'], [2, 'travel'], [3, 'answerRefusal'],
      ]);
      try {
        count(signedIn() ? name : 'signIn');
        await (signedIn() ? events[name]() : phone.beginSession(user));
      } catch (error) {
        // The phone said no, so nothing was promised.
        if (!(error instanceof Refusal)) throw error;
      }
      await settle();
      await checkScreen();
    },

    async recover() {
      phone.disk.full = false;
      network.heal();
      await settle();
      if (signedIn()) await phone.sync();
      if (!signedIn()) await phone.signIn(user);
      await checkScreen();
      assert.deepEqual(unsent, [], 'a saved write never reached the server');
      for (const [key, intent] of intents) {
        const id = intent.does === 'add' ? intent.things[0]!.id : 'id' in intent && intent.id;
        if (model.tookEffect(intent) || (id && myDeletes.has(id))) continue;
        count('refusals');
        assert(refusalsSeen.includes(`"${key}"`), 'a refused write was never shown');
      }
    },
  };
}

/** Two phones on one account live through one seed's faults, and must then agree with the model. */
export async function runSchedule(server: TestApp, seed: number, tally: Tally) {
  server.clock.set(NOW);
  let number = 0;
  const world: World = {
    server,
    user: await addAthlete(server.store),
    dice: createDice(seed),
    model: createModel(PROFILE.weightKg),
    doomed: new Set(),
    count: event => (tally[event] = (tally[event] ?? 0) + 1),
    unique: () => ++number,
  };
  const players = [await createPlayer(world), await createPlayer(world)];
  const phones = players.map(player => player.phone);
  try {
    for (let step = 0; step < STEPS; step++) await world.dice.pick(players).step();
    for (const player of players) await player.recover();
    await assertConverged(server, phones, world.model);
  } finally {
    await Promise.all(phones.map(phone => phone.sessions().stop()));
  }
}
