import { randomUUID } from 'node:crypto';
import { markMessagesRead, sendMessage } from '@topoff/core/api/messages';
import { shiftDate, toTime } from '@topoff/core/dates';
import { luckOf } from '../squad/luck';
import { COACH, DIETITIAN, PARENT } from './accounts';
import { JORDAN, MAYA } from './athletes';
import type { Stage } from './stage';
import { ROWING_TEAM, SOCCER_TEAM, SWIM_TEAM } from './teams';

const ODDS_OF_DELIVERY = 0.85;

const SENT = [
  {
    daysAgo: 13,
    from: COACH,
    audience: { teamId: SWIM_TEAM.id },
    readBy: [MAYA, PARENT],
    title: 'Bottles on deck',
    body: "You sweat in the pool too, even if you can't feel it. Bring a full bottle and sip between sets.",
  },
  {
    daysAgo: 8,
    from: DIETITIAN,
    audience: { athleteIds: [JORDAN.id] },
    readBy: [JORDAN],
    title: 'More carbs for your marathon block',
    body: 'I raised your carbs and protein to match your mileage. Tell me how the long runs feel.',
  },
  {
    daysAgo: 5,
    from: DIETITIAN,
    audience: { athleteIds: [MAYA.id] },
    readBy: [MAYA, PARENT],
    title: 'Nice work on breakfast',
    body: 'Eating right after practice is paying off. Keep a spare snack in your swim bag for busy mornings.',
  },
  {
    daysAgo: 3,
    from: DIETITIAN,
    audience: { teamId: SOCCER_TEAM.id },
    title: 'Lunch is your practice fuel',
    body: 'Busy at lunch? Grab a sandwich and some fruit anyway. Your legs will thank you at practice.',
  },
  {
    daysAgo: 2,
    from: PARENT,
    audience: { athleteIds: [MAYA.id] },
    readBy: [MAYA],
    title: 'Proud of you',
    body: 'All those early mornings are adding up. Leo is making a sign for the meet!',
  },
  {
    daysAgo: 1,
    from: DIETITIAN,
    audience: { teamId: ROWING_TEAM.id },
    title: 'Your meal plan is ready',
    body: 'The next two weeks are on your Today screen. Check the shopping list before you go to the store.',
  },
  {
    daysAgo: 1,
    from: COACH,
    audience: { teamId: SWIM_TEAM.id },
    title: 'Meet this weekend',
    body: 'We race at 10:30 on both days. Eat a breakfast you know, and pack two bottles and a snack.',
  },
];

export async function sendMessages({ call, backAt, instantAt, today, context }: Stage) {
  for (const { daysAgo, from, readBy = [], ...message } of SENT) {
    const id = randomUUID();
    const luck = luckOf(message.title);
    const time = toTime(Math.round(luck.between('hour', 15, 20) * 60));
    await backAt(shiftDate(today, -daysAgo), time, async () => {
      const { recipients, sendAt } = await call(from, sendMessage, { body: { id, ...message } });
      const reached = recipients
        .map(({ athleteId }) => athleteId)
        .filter(athleteId => luck.happens(athleteId, ODDS_OF_DELIVERY));
      await context.store.inboxes.markDelivered(reached, [id], sendAt);
      for (const reader of readBy) await call(reader, markMessagesRead, { body: { ids: [id] } });
    });
  }
  await call(DIETITIAN, sendMessage, {
    body: {
      id: randomUUID(),
      audience: { teamId: SOCCER_TEAM.id },
      title: 'Top off your bottle',
      body: 'Time for a glass or two of water and a quick snack.',
      sendAt: instantAt(shiftDate(today, 1), '14:00').toISOString(),
    },
  });
}
