/**
 * A row is about a 16-year-old, unless it names an `adult`, a `child` of 11, a `managed` child with
 * no sign-in (whose sibling stands in as owner), or a child `locked` by the parent's unlinking.
 *
 * All are on one team. The coach owns it, pays for it and sent the message that a path names, and
 * the dietitian is a colleague. So is the `revoked` dietitian, whose links have all ended, as have
 * the `exParent`'s. The `outsider` is a dietitian with an entitlement, and the `stranger` an athlete.
 */
export const UNLINKED = ['revoked', 'exParent', 'outsider', 'stranger', 'anonymous'] as const;
export const CALLERS = ['owner', 'parent', 'coach', 'dietitian', ...UNLINKED] as const;
export type CallerName = (typeof CALLERS)[number];

const OUTCOMES = {
  '+': 'allowed',
  S: '401 signed_out',
  L: '403 no_link',
  R: '403 not_allowed',
  G: '403 pending_guardian',
  E: '403 entitlement_required',
  O: '403 not_team_owner',
  N: '404 not_found',
  C: '409 last_parent',
  U: '409 nobody_to_reach',
};

//                                                                 owner
//                                                                 |  parent
//                                                                 |  |  coach
//                                                                 |  |  |  dietitian
//                                                                 |  |  |  |  revoked
//                                                                 |  |  |  |  |  exParent
//                                                                 |  |  |  |  |  |  outsider
//                                                                 |  |  |  |  |  |  |  stranger
//                                                                 |  |  |  |  |  |  |  |  anonymous
const TABLE = `
GET    /health                                                     +  +  +  +  +  +  +  +  +
GET    /openapi.json                                               +  +  +  +  +  +  +  +  +
GET    /privacy                                                    +  +  +  +  +  +  +  +  +
GET    /delete-account                                             +  +  +  +  +  +  +  +  +
POST   /delete-account                                             +  +  +  +  +  +  +  +  +
POST   /v1/auth/sign-up                                            +  +  +  +  +  +  +  +  +
POST   /v1/auth/sign-in                                            +  +  +  +  +  +  +  +  +
POST   /v1/auth/forgot-password                                    +  +  +  +  +  +  +  +  +
POST   /v1/auth/reset-password                                     +  +  +  +  +  +  +  +  +

POST   /v1/auth/sign-out                                           +  +  +  +  +  +  +  +  S
POST   /v1/auth/sign-out-everywhere                                +  +  +  +  +  +  +  +  S
PATCH  /v1/me                                                      +  +  +  +  +  +  +  +  S
DELETE /v1/me                                                      +  C  +  +  +  +  +  +  S
PUT    /v1/me/password                                             +  +  +  +  +  +  +  +  S
GET    /v1/me/export                                               +  +  +  +  +  +  +  +  S
POST   /v1/sync                                                    +  +  +  +  +  +  +  +  S
GET    /v1/stream                                                  +  +  +  +  +  +  +  +  S
GET    /v1/catalog                                                 +  +  +  +  +  +  +  +  S
GET    /v1/catalog/meals                                           +  +  +  +  +  +  +  +  S
GET    /v1/catalog/beverages                                       +  +  +  +  +  +  +  +  S
GET    /v1/store/products                                          +  +  +  +  +  +  +  +  S
GET    /v1/store/entitlements                                      +  +  +  +  +  +  +  +  S
POST   /v1/store/receipts                                          +  +  +  +  +  +  +  +  S
GET    /v1/inbox                                                   +  +  +  +  +  +  +  +  S
POST   /v1/inbox/read                                              +  +  +  +  +  +  +  +  S
POST   /v1/inbox/delivered                                         +  +  +  +  +  +  +  +  S

GET    /v1/athletes/:id/profile                                    +  +  +  +  L  L  L  L  S
GET    /v1/athletes/:id/profile                           locked   +  L  G  G  L  L  L  L  S
PUT    /v1/athletes/:id/profile                                    +  +  R  R  L  L  L  L  S
PATCH  /v1/athletes/:id/profile                                    +  +  R  R  L  L  L  L  S
PATCH  /v1/athletes/:id/profile                           adult    +  R  R  R  L  L  L  L  S
PUT    /v1/athletes/:id/adjustments                                R  R  R  +  L  L  L  L  S
PUT    /v1/athletes/:id/sweat-rate                                 R  +  +  +  L  L  L  L  S
PUT    /v1/athletes/:id/sweat-rate                        adult    +  +  +  +  L  L  L  L  S
GET    /v1/athletes/:id/days/:date                                 +  +  +  +  L  L  L  L  S
GET    /v1/athletes/:id/days/:date                        locked   +  L  G  G  L  L  L  L  S
PUT    /v1/athletes/:id/days/:date/wake-time                       +  +  R  R  L  L  L  L  S
PUT    /v1/athletes/:id/days/:date/swaps                           +  R  R  R  L  L  L  L  S
PUT    /v1/athletes/:id/days/:date/assignment                      R  R  R  +  L  L  L  L  S
DELETE /v1/athletes/:id/days/:date/assignment                      R  R  R  +  L  L  L  L  S
GET    /v1/athletes/:id/history                                    +  +  +  +  L  L  L  L  S
GET    /v1/athletes/:id/csv                                        +  +  +  +  L  L  L  L  S
GET    /v1/athletes/:id/workouts                                   +  +  +  +  L  L  L  L  S
POST   /v1/athletes/:id/workouts                                   +  +  +  +  L  L  L  L  S
POST   /v1/athletes/:id/workouts                          locked   G  L  G  G  L  L  L  L  S
PATCH  /v1/athletes/:id/workouts/:itemId                           +  +  +  +  L  L  L  L  S
DELETE /v1/athletes/:id/workouts/:itemId                           +  +  +  +  L  L  L  L  S
POST   /v1/athletes/:id/food-logs                                  +  R  R  R  L  L  L  L  S
POST   /v1/athletes/:id/food-logs                         child    +  R  R  R  L  L  L  L  S
POST   /v1/athletes/:id/food-logs                         managed  L  +  R  R  L  L  L  L  S
POST   /v1/athletes/:id/food-logs                         locked   G  L  R  R  L  L  L  L  S
PATCH  /v1/athletes/:id/food-logs/:itemId                          +  R  R  R  L  L  L  L  S
DELETE /v1/athletes/:id/food-logs/:itemId                          +  R  R  R  L  L  L  L  S
POST   /v1/athletes/:id/drink-logs                                 +  R  R  R  L  L  L  L  S
POST   /v1/athletes/:id/drink-logs                        locked   G  L  R  R  L  L  L  L  S
PATCH  /v1/athletes/:id/drink-logs/:itemId                         +  R  R  R  L  L  L  L  S
PATCH  /v1/athletes/:id/drink-logs/:itemId                managed  L  +  R  R  L  L  L  L  S
DELETE /v1/athletes/:id/drink-logs/:itemId                         +  R  R  R  L  L  L  L  S
POST   /v1/athletes/:id/saved-foods                                +  R  R  R  L  L  L  L  S
DELETE /v1/athletes/:id/saved-foods/:itemId                        +  R  R  R  L  L  L  L  S
GET    /v1/athletes/:id/goals                                      +  +  +  +  L  L  L  L  S
POST   /v1/athletes/:id/goals                                      R  R  +  +  L  L  L  L  S
DELETE /v1/athletes/:id/goals/:itemId                              R  R  +  +  L  L  L  L  S

POST   /v1/children                                                R  +  R  R  R  +  R  R  S
GET    /v1/athletes/:id/consent                           locked   +  L  R  R  L  L  L  L  S
POST   /v1/athletes/:id/consent/mail                      locked   +  L  R  R  L  L  L  L  S
POST   /v1/athletes/:id/account                           managed  L  +  R  R  L  L  L  L  S
PATCH  /v1/athletes/:id/account                           child    R  +  R  R  L  L  L  L  S
DELETE /v1/athletes/:id/account                           child    R  +  R  R  L  L  L  L  S
DELETE /v1/athletes/:id/account                                    R  R  R  R  L  L  L  L  S
GET    /v1/athletes/:id/account/export                    child    R  +  R  R  L  L  L  L  S
GET    /v1/athletes/:id/account/export                             R  R  R  R  L  L  L  L  S
POST   /v1/athletes/:id/invites                           child    R  +  R  R  L  L  L  L  S
DELETE /v1/athletes/:id/invites                           child    R  +  R  R  L  L  L  L  S
GET    /v1/athletes/:id/links                                      +  R  R  R  L  L  L  L  S
GET    /v1/athletes/:id/links                             child    +  +  R  R  L  L  L  L  S
DELETE /v1/athletes/:id/teams/:teamId                              +  R  R  R  L  L  L  L  S
DELETE /v1/athletes/:id/teams/:teamId                     child    +  +  R  R  L  L  L  L  S

GET    /v1/links                                                   +  +  +  +  +  +  +  +  S
POST   /v1/links/invites                                           +  +  +  +  +  +  +  +  S
POST   /v1/links/invites                                  locked   G  +  +  +  +  +  +  +  S
DELETE /v1/links/invites                                           +  +  +  +  +  +  +  +  S
PUT    /v1/links/invites/current                                   +  +  +  +  +  +  +  +  S
POST   /v1/links/preview                                           +  +  +  +  +  +  +  +  S
POST   /v1/links/accept                                            +  +  +  +  +  +  +  +  S
POST   /v1/links/accept                                   locked   G  +  +  +  +  +  +  +  S
POST   /v1/links/:id/approve                                       +  R  N  N  R  N  N  N  S
POST   /v1/links/:id/approve                              child    R  +  N  N  R  N  N  N  S
POST   /v1/links/:id/decline                                       +  R  N  N  N  N  N  N  S
DELETE /v1/links/:id                                               +  R  +  N  N  N  N  N  S
DELETE /v1/links/:id                                      child    +  +  +  N  N  N  N  N  S

GET    /v1/teams                                                   R  R  +  +  +  R  +  R  S
POST   /v1/teams                                                   R  R  +  E  E  R  +  R  S
GET    /v1/teams/:id                                               R  R  +  +  +  R  N  R  S
PATCH  /v1/teams/:id                                               R  R  +  O  O  R  N  R  S
DELETE /v1/teams/:id                                               R  R  +  O  O  R  N  R  S
POST   /v1/teams/:id/code                                          R  R  +  O  O  R  N  R  S
DELETE /v1/teams/:id/members/:athleteId                            R  R  +  O  O  R  N  R  S
DELETE /v1/teams/:id/hidden-members                                R  R  +  O  O  R  N  R  S
POST   /v1/teams/:id/staff/invites                                 R  R  +  O  O  R  N  R  S
GET    /v1/teams/:id/staff/invites                                 R  R  +  O  O  R  N  R  S
DELETE /v1/teams/:id/staff/invites                                 R  R  +  O  O  R  N  R  S
DELETE /v1/teams/:id/staff/:userId                                 R  R  +  +  O  R  N  R  S
PUT    /v1/teams/:id/owner                                         R  R  +  O  O  R  N  R  S
POST   /v1/teams/:id/workouts                                      R  R  +  +  +  R  N  R  S
POST   /v1/teams/:id/workouts/preview                              R  R  +  +  +  R  N  R  S
GET    /v1/teams/:id/workouts/:itemId                              R  R  +  +  +  R  N  R  S
PATCH  /v1/teams/:id/workouts/:itemId                              R  R  +  +  +  R  N  R  S
POST   /v1/teams/:id/workouts/:itemId/preview                      R  R  +  +  +  R  N  R  S
DELETE /v1/teams/:id/workouts/:itemId                              R  R  +  +  +  R  N  R  S
PUT    /v1/teams/:id/workouts/:itemId/members/:athleteId           R  R  +  +  N  R  N  R  S
POST   /v1/teams/:id/goals                                         R  R  +  +  U  R  N  R  S
GET    /v1/teams/:id/week                                          R  R  +  +  +  R  N  R  S
GET    /v1/teams/:id/csv                                           R  R  +  +  +  R  N  R  S

GET    /v1/roster                                                  R  +  +  +  +  +  +  R  S
POST   /v1/messages                                                R  +  +  +  L  L  L  R  S
POST   /v1/messages                                       locked   R  L  G  G  L  L  L  R  S
GET    /v1/messages                                                R  +  +  +  +  +  +  R  S
GET    /v1/messages/:id                                            R  N  +  N  N  N  N  R  S
DELETE /v1/messages/:id                                            R  N  +  N  N  N  N  R  S
GET    /v1/meal-templates                                          R  R  R  +  +  R  +  R  S
PUT    /v1/meal-templates/:id                                      R  R  R  +  +  R  +  R  S
DELETE /v1/meal-templates/:id                                      R  R  R  +  +  R  +  R  S
POST   /v1/meal-plans/preview                                      R  R  R  +  L  R  L  R  S
POST   /v1/meal-plans                                              R  R  R  +  L  R  L  R  S
`;

export const ROWS = TABLE.split('\n')
  .filter(Boolean)
  .map(line => {
    const [method, path, ...cells] = line.split(/ +/);
    const about = cells.length > CALLERS.length ? cells.shift() : 'teen';
    const outcomes = Object.fromEntries(CALLERS.map((name, at) => [name, OUTCOMES[cells[at]]]));
    return { route: `${method} ${path}`, about, outcomes };
  });

export type Row = (typeof ROWS)[number];
