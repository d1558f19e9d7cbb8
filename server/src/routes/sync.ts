import { sync } from '@topoff/core/api/sync';
import type { Api } from '../http/mount';
import { changesSince } from '../services/journal/sync';

export function syncRoutes({ mount, context }: Api): void {
  mount(sync, call => changesSince(context, call, call.body));
}
