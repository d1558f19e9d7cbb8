import type { LinkView } from '@topoff/core/schemas/link';
import { formatFacts, formatList } from '../../i18n/formatLists';
import { t } from '../../i18n/i18n';

export const teamNames = (teams: readonly { name: string }[]) =>
  formatList(teams.map(team => team.name));

/** The values that the sentences about a request are filled with. */
export const requestNames = (link: LinkView) => ({
  name: link.supervisorName,
  athlete: link.athleteName,
  teams: teamNames(link.teams.filter(team => team.joining)),
});

/** "Coach · Sharks" */
export const supervisorOf = ({ supervisorName, supervisorRole, teams }: LinkView) => ({
  name: supervisorName,
  subtitle: formatFacts([t(`common.roles.${supervisorRole}`), teamNames(teams)]),
});

export const athleteOf = ({ athleteName, teams }: LinkView) => ({
  name: athleteName,
  subtitle: teamNames(teams) || t('common.roles.athlete'),
});

/** The athlete to their own supervisor, and the supervisor to everyone else. */
export const otherSideOf = (link: LinkView, viewerId: string) =>
  link.supervisorId === viewerId ? athleteOf(link) : supervisorOf(link);

export const waitingText = (link: LinkView, viewerId: string) =>
  t(link.athleteId === viewerId ? 'links.requests.waiting' : 'links.requests.waitingForFamily');
