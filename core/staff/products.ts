import type { Product } from '../schemas/billing';

/** What an operator grants to a club. The Store doesn't sell it. */
export const CLUB_PRODUCT_ID = 'club';

const description =
  'Run teams, assign meal plans and message many athletes at once. It covers the colleagues on your teams too.';

/** Each unlocks all the team features. */
export const PRODUCTS: Product[] = [
  { id: 'team_monthly', title: 'Topoff Team, monthly', description, period: 'month', price: null },
  { id: 'team_yearly', title: 'Topoff Team, yearly', description, period: 'year', price: null },
];
