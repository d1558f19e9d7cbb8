import { unlink } from '@topoff/core/api/links';
import type { LinkView } from '@topoff/core/schemas/link';
import { useTranslation } from 'react-i18next';
import { LinkSheet } from '../../components/links/LinkSheet';
import { UnlinkSheet } from '../../components/links/UnlinkSheet';
import { otherSideOf } from '../../components/links/wording';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useUser } from '../../state/useAccount';
import { useApiMutation } from '../../state/useApi';
import { RequestSheet } from './RequestSheet';
import { useDateText } from './useDateText';

interface OpenLink {
  link: LinkView;
  /** What would become of a child who has no other parent. */
  withoutIt?: 'locked' | 'stranded';
}

export type LinkOpeners = Omit<ReturnType<typeof useLinkSheets>, 'sheets'>;

/** The sheets behind a screen's links and requests. They outlive the rows that open them. */
export function useLinkSheets(onUnlinkClosed?: () => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const viewerId = useUser().id;
  const dateText = useDateText('full');
  const ending = useApiMutation(unlink);
  const request = useSheet<LinkView>();
  const details = useSheet<OpenLink>();
  const question = useSheet<OpenLink>();
  const open = details.subject;

  async function end(link: LinkView) {
    await ending.run({ params: { id: link.id } });
    toast.show(t('links.unlink.done', otherSideOf(link, viewerId)));
  }

  const sheets = (
    <>
      {request.subject && <RequestSheet {...request.props} link={request.subject} />}
      {open && (
        <>
          <LinkSheet
            {...details.props}
            link={open.link}
            viewerId={viewerId}
            since={dateText(open.link.createdAt)}
            obstacle={
              open.withoutIt === 'stranded'
                ? t('links.unlink.lastParent', { athlete: open.link.athleteName })
                : undefined
            }
            onUnlink={() => {
              details.props.onClose();
              question.open(open);
            }}
          />
          <UnlinkSheet
            {...question.props}
            link={open.link}
            viewerId={viewerId}
            locks={open.withoutIt === 'locked'}
            onConfirm={() => end(open.link)}
            onClosed={onUnlinkClosed}
          />
        </>
      )}
    </>
  );
  return { openLink: details.open, openRequest: request.open, sheets };
}
