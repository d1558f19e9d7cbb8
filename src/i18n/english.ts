import { account } from './en/account';
import { adjustments } from './en/adjustments';
import { auth } from './en/auth';
import { charts } from './en/charts';
import { common } from './en/common';
import { drinks } from './en/drinks';
import { family } from './en/family';
import { forms } from './en/forms';
import { goals } from './en/goals';
import { links } from './en/links';
import { mealPlans } from './en/mealPlans';
import { meals } from './en/meals';
import { messages } from './en/messages';
import { myFoods } from './en/myFoods';
import { navigation } from './en/navigation';
import { prep } from './en/prep';
import { profile } from './en/profile';
import { refusals } from './en/refusals';
import { reminders } from './en/reminders';
import { reports } from './en/reports';
import { roster } from './en/roster';
import { routine } from './en/routine';
import { schedule } from './en/schedule';
import { settings } from './en/settings';
import { store } from './en/store';
import { sync } from './en/sync';
import { teams } from './en/teams';
import { today } from './en/today';
import { units } from './en/units';

export const english = {
  account,
  adjustments,
  auth,
  charts,
  common,
  drinks,
  family,
  forms,
  goals,
  links,
  mealPlans,
  meals,
  messages,
  myFoods,
  navigation,
  prep,
  profile,
  refusals,
  reminders,
  reports,
  roster,
  routine,
  schedule,
  settings,
  store,
  sync,
  teams,
  today,
  units,
} as const;
