import type { TestPhone } from '../phone/testPhone';
import { errorReply, networkError, type WireReply, type WireRequest } from '../phone/wire';
import type { Dice } from './dice';

interface Parcel {
  request: WireRequest;
  reply?: WireReply;
  resolve(reply: WireReply): void;
  reject(error: Error): void;
}

/** Holds each of a phone's requests and replies until the schedule decides its fate. */
export function createNetwork(phone: TestPhone, dice: Dice, onArrival: (r: WireRequest) => void) {
  let parcels: Parcel[] = [];
  /** Any request ever sent can turn up again, much later. */
  const echoes: WireRequest[] = [];

  async function deliver(request: WireRequest) {
    const reply = await phone.deliver(request);
    if (reply.statusCode >= 500) phone.crashes.push(new Error(`${request.url}: ${reply.body}`));
    if (reply.statusCode !== 401) onArrival(request);
    return reply;
  }

  phone.carry = request =>
    new Promise((resolve, reject) => {
      parcels.push({ request, resolve, reject });
      if (request.url.startsWith('/v1/athletes')) echoes.push(request);
    });

  /** Moves the oldest parcel one leg: to the server, or back. */
  async function advance() {
    const [parcel] = parcels;
    if (parcel?.reply) {
      parcels.shift()!.resolve(parcel.reply);
    } else if (parcel) {
      parcel.reply = await deliver(parcel.request);
    }
  }

  return {
    advance,
    /** The request is lost, or the reply if it has one by now. */
    lose: () => parcels.shift()?.reject(networkError()),
    fail: () => parcels.shift()?.resolve(errorReply(dice.pick([429, 500, 503]))),
    echo: async () => echoes.length > 0 && deliver(dice.pick(echoes)),
    heal() {
      phone.carry = deliver;
      parcels.forEach(parcel => parcel.reject(networkError()));
      parcels = [];
    },
  };
}
