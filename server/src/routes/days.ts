import { getDay, getHistory, setSwap, setWakeTime } from '@topoff/core/api/days';
import { withSwap, withWakeTime } from '@topoff/core/journal/dayChoices';
import type { Api } from '../http/mount';
import { noProfile } from '../services/access';
import { chooseForDay, createDayReader } from '../services/journal/days';
import { summarize } from '../services/journal/history';

export function dayRoutes({ mount, context }: Api): void {
  const readDay = createDayReader(context);
  mount(getDay, ({ params }) => readDay({ athleteId: params.id, date: params.date }));
  mount(setWakeTime, call => {
    const edit = { date: call.params.date, editId: call.body.editId };
    return chooseForDay(context, call, edit, (record, today) =>
      withWakeTime(record, call.body, today),
    );
  });
  mount(setSwap, call => {
    const edit = { date: call.params.date, editId: call.body.editId };
    return chooseForDay(context, call, edit, record => withSwap(record, call.body));
  });
  mount(getHistory, async ({ params, query }) => {
    const summaries = await summarize(context.store, [{ athleteId: params.id, ...query }]);
    const items = summaries.get(params.id);
    if (!items) {
      throw noProfile();
    }
    return { items };
  });
}
