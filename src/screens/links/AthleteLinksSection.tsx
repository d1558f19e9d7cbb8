import type { Access } from '@topoff/core/schemas/link';
import type { Athlete } from '@topoff/core/schemas/profile';
import { ConsentWaitSection } from '../family/ConsentWaitSection';
import { AccessSection } from './AccessSection';
import { MyCodeSection } from './MyCodeSection';
import { RequestsSection } from './RequestsSection';
import type { LinkOpeners } from './useLinkSheets';
import { useMarkLinksSeen } from './useSeenLinks';

interface Props extends LinkOpeners {
  athlete: Athlete;
  access: Access;
}

export function AthleteLinksSection(props: Props) {
  const { athlete, access, openRequest } = props;
  useMarkLinksSeen(access.items);
  return (
    <>
      <RequestsSection requests={access.requests} onOpen={openRequest} />
      {athlete.status === 'active' ? <MyCodeSection /> : <ConsentWaitSection athlete={athlete} />}
      <AccessSection {...props} />
    </>
  );
}
