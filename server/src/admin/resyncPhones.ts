import type { Command } from './command';

export const resyncPhones: Command = {
  usage: '',
  summary: 'After a restore, have every phone fetch its journals afresh',
  async run(_args, { store }) {
    await store.journals.renewEpochs();
    return 'Every phone will fetch its journals afresh at its next sync.';
  },
};
