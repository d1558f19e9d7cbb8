import { QueryObserver } from '@tanstack/react-query';
import type { RequestOf, Route } from '@topoff/core/api/route';
import { eventually } from '../../../server/src/test-utils/eventually';
import type { TestPhone } from './testPhone';

export const until = (isSo: () => unknown) => eventually(() => expect(isSo()).toBeTruthy());

/** Reads a route as a screen would, and gives the way to see what it shows. */
export function open<R extends Route>(phone: TestPhone, route: R, request?: RequestOf<R>) {
  const { client, optionsFor } = phone.account().queries;
  const observer = new QueryObserver(client, optionsFor(route, request));
  observer.subscribe(() => undefined);
  return () => observer.getCurrentResult();
}
