import { isStaff } from '@topoff/core/permissions';
import { emailSchema } from '@topoff/core/schemas/fields';
import { grantClub } from '../services/billing';
import { OperatorError } from '../settings';
import type { Command } from './command';

export const grant: Command = {
  usage: '<email>',
  summary: 'Unlock the team features for a coach or dietitian',
  async run([typed], { store }) {
    const email = emailSchema.safeParse(typed).data;
    if (!email) {
      throw new OperatorError('Name the account by its email address: grant coach@example.com');
    }
    const user = await store.users.findByEmail(email);
    if (!user) {
      throw new OperatorError(`There is no account for ${email}.`);
    }
    if (!isStaff(user.role)) {
      throw new OperatorError(`${email} isn't a coach or a dietitian, so has nothing to unlock.`);
    }
    await grantClub(store, user.id);
    return `The team features are unlocked for ${email}.`;
  },
};
