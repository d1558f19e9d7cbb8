import { memo } from 'react';
import { useAccessPrompt } from '../links/useAccessPrompt';
import { NewLinkNotice } from './NewLinkNotice';

export const AccessNotice = memo(function ({ athleteId }: { athleteId: string }) {
  const { prompt, sheet } = useAccessPrompt(athleteId);
  return (
    <>
      {prompt ?? <NewLinkNotice />}
      {sheet}
    </>
  );
});
