import { deleteAccount, signOutEverywhere } from '@topoff/core/api/account';
import { sync } from '@topoff/core/api/sync';
import { oneAtATime } from '@topoff/core/oneAtATime';
import { Refusal } from '@topoff/core/refusal';
import type { Session, User } from '@topoff/core/schemas/user';
import { usualUnitsIn } from '@topoff/core/units';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { settleUnits } from '../db/preferences';
import { readSignedInUser, removeSignedInUser, saveSignedInUser } from '../db/signedInUser';
import { createStores } from '../db/stores';
import { openAccount, type Account } from './account';
import type { Adapters } from './adapters';
import { createApi, type Api } from './api/client';
import { createRevocations, markedAsSignedOut, signedOutTokenIn } from './revocations';
import { createStoreHealth } from './storeHealth';

/** `unreachable`: a token was found, but the server couldn't be asked whose it is. */
export type SignedOutReason = 'expired' | 'deleted' | 'unreachable' | null;

export type SessionState =
  | { status: 'starting' }
  | { status: 'signedOut'; reason: SignedOutReason }
  | { status: 'signedIn'; user: User; account: Account };

export type Sessions = ReturnType<typeof createSessions>;

/** The root of the data layer: who is signed in on this phone, and their open account. */
export function createSessions(adapters: Adapters) {
  const { tokenVault, notifications, crashReporter } = adapters;
  const store = createStore<SessionState>(() => ({ status: 'starting' }));
  const health = createStoreHealth();
  const stores = createStores(name => adapters.openStorage(name), health.report);
  const inTurn = oneAtATime();
  let current: (Session & { account: Account }) | null = null;
  let onScreen = false;

  const show = (state: SessionState) => store.setState(state, true);
  const report = (error: unknown) => crashReporter.report(error);
  const revocations = createRevocations(adapters, token =>
    inTurn(async () => {
      if (signedOutTokenIn(await tokenVault.read()) === token) {
        await tokenVault.clear();
      }
    }).catch(report),
  );

  async function open({ user, token }: Session) {
    const whileCurrent = (work: (account: Account) => Promise<unknown>) =>
      inTurn(async () => current?.token === token && work(current.account));
    const account = await openAccount(
      { user, token },
      {
        adapters,
        stores,
        health,
        onUnauthorized: () => whileCurrent(() => end('expired')),
        onUser: latest =>
          shallow(latest, current?.user) ||
          whileCurrent(async same => {
            present({ user: latest, token }, same);
            await saveSignedInUser(await stores.device(), { user: latest, token });
          }),
      },
    );
    present({ user, token }, account);
    if (onScreen) {
      account.foreground.start();
    }
  }

  function present(session: Session, account: Account) {
    current = { ...session, account };
    show({ status: 'signedIn', user: session.user, account });
  }

  /** Leaves nothing of the user on the phone but, unless deleted, their outbox and preferences. */
  async function end(reason: SignedOutReason) {
    const account = current?.account;
    current = null;
    await tokenVault.clear().catch(report);
    show({ status: 'signedOut', reason });
    await account?.close();
    await account?.erase({ everything: reason === 'deleted' });
    await forgetUser();
  }

  async function forgetUser() {
    crashReporter.setEnabled(false);
    await notifications.clear().catch(report);
    await removeSignedInUser(await stores.device());
    health.clear();
  }

  /** After a session that ended without the clearing up, as when the app is killed halfway. */
  async function clearLeftovers() {
    const last = await readSignedInUser(await stores.device(), null);
    if (last) {
      await (await stores.cache(last.user.id)).erase();
      await forgetUser();
    }
  }

  async function restore() {
    const [token, device] = await Promise.all([tokenVault.read(), stores.device()]);
    const cached = await readSignedInUser(device, token);
    if (token && cached?.ownsToken) {
      return open({ token, user: cached.user });
    }
    await clearLeftovers();
    const signedOutToken = signedOutTokenIn(token);
    if (signedOutToken) {
      revocations.add(signedOutToken);
    }
    if (!token || signedOutToken) {
      return show({ status: 'signedOut', reason: null });
    }
    const { user } = await createApi(adapters, { token })(sync, { body: { cursors: [] } });
    await saveSignedInUser(device, { token, user });
    await open({ token, user });
  }

  async function giveUp(error: unknown) {
    if (!(error instanceof Refusal)) {
      report(error);
      return show({ status: 'signedOut', reason: null });
    }
    return error.status === 401
      ? end('expired')
      : show({ status: 'signedOut', reason: 'unreachable' });
  }

  /** In one turn, so that the 401 which follows such a request doesn't pass for an expiry. */
  const endAfter = (request: (api: Api) => Promise<void>, reason: SignedOutReason) =>
    inTurn(async () => {
      if (current) {
        await request(createApi(adapters, { token: current.token }));
        await end(reason);
      }
    });

  return {
    store,
    health,
    publicApi: createApi(adapters),

    start: () => inTurn(() => restore().catch(giveUp)),

    /** Stops all work, as when the app quits. */
    stop: () =>
      inTurn(async () => {
        show({ status: 'starting' });
        revocations.stop();
        await current?.account.close();
        current = null;
      }),

    setOnScreen(visible: boolean) {
      onScreen = visible;
      if (visible) {
        current?.account.foreground.start();
      } else {
        current?.account.foreground.stop();
        void current?.account.queries.tidy();
      }
    },

    /** Takes the reply to a sign-up, a sign-in or a password reset. */
    begin: (session: Session) =>
      inTurn(async () => {
        await (current ? end(null) : clearLeftovers());
        revocations.retry();
        await tokenVault.save(session.token);
        await saveSignedInUser(await stores.device(), session);
        await settleUnits(
          await stores.own(session.user.id),
          usualUnitsIn(adapters.clock.timeZone()),
        );
        await open(session);
      }),

    /** Works offline: the token is then kept, only to end its session once there is a network. */
    signOut: () =>
      inTurn(async () => {
        const token = current?.token;
        await end(null);
        if (token) {
          await tokenVault.save(markedAsSignedOut(token)).catch(report);
          revocations.add(token);
        }
      }),

    signOutEverywhere: () => endAfter(api => api(signOutEverywhere), null),

    deleteAccount: (password: string) =>
      endAfter(api => api(deleteAccount, { body: { password } }), 'deleted'),
  };
}
