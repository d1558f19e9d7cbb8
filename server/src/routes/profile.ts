import { editProfile, getProfile, saveProfile } from '@topoff/core/api/profile';
import type { Api } from '../http/mount';
import { mailConsentIfDue } from '../services/account/consentMail';
import { readAthlete } from '../services/athletes';
import { patchProfile, putProfile } from '../services/journal/profile';

export function profileRoutes({ mount, context }: Api): void {
  mount(getProfile, call => readAthlete(context, call.actor, call.params.id));
  mount(saveProfile, async call => {
    await mailConsentIfDue(context, await putProfile(context, call, call.params.id, call.body));
    return readAthlete(context, call.actor, call.params.id);
  });
  mount(editProfile, async call => {
    await mailConsentIfDue(context, await patchProfile(context, call, call.body));
    return readAthlete(context, call.actor, call.params.id);
  });
}
