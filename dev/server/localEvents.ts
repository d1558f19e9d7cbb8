import { createEventBus, type Events } from '../../server/src/live/eventBus';

/** Live events within one process. */
export function createLocalEvents(): Events {
  const { events, hear } = createEventBus((topic, ids) => {
    hear(topic, ids);
  });
  return events;
}
