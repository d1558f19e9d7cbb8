import { sharedWith } from '@topoff/core/privacy';
import type { LinkView } from '@topoff/core/schemas/link';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { SharesList } from './SharesList';
import { otherSideOf } from './wording';

interface Props {
  link: LinkView;
  viewerId: string;
  since: string;
  /** Why it can't be ended yet. */
  obstacle?: string;
  visible: boolean;
  onUnlink(): void;
  onClose(): void;
}

export function LinkSheet({ link, viewerId, since, obstacle, onUnlink, ...sheet }: Props) {
  const { t } = useTranslation();
  const { name, subtitle } = otherSideOf(link, viewerId);
  return (
    <Sheet
      {...sheet}
      title={name}
      subtitle={subtitle}
      footer={
        link.canUnlink &&
        !obstacle && <Button variant="danger" label={t('links.unlink.action')} onPress={onUnlink} />
      }
    >
      <SharesList
        title={t(link.supervisorId === viewerId ? 'links.shares.yours' : 'links.shares.theirs', {
          name,
        })}
        shares={sharedWith(link.supervisorRole)}
        note={t('links.access.since', { date: since })}
      />
      {obstacle ? <Banner message={obstacle} /> : null}
    </Sheet>
  );
}
