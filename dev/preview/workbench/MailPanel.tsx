import { useQuery } from '@tanstack/react-query';
import { devApi } from './devApi';
import { Panel } from './Panel';

const POLL_MS = 2000;
const CODE_LINE = /^[A-Z\d]{6,}$/m;

export function MailPanel() {
  const { data, error } = useQuery({
    queryKey: ['mail'],
    queryFn: devApi.mail,
    refetchInterval: POLL_MS,
  });
  return (
    <Panel title="Mailbox" error={error}>
      {data?.items.map(({ to, subject, text, at }) => (
        <details key={`${at} ${to} ${text}`}>
          <summary>
            <strong>{subject}</strong>
            <span>
              To {to}, {new Date(at).toLocaleTimeString([], { timeStyle: 'short' })}
            </span>
            <code>{CODE_LINE.exec(text)?.[0]}</code>
          </summary>
          <p>{text}</p>
        </details>
      ))}
      {data?.items.length === 0 && <p>Consent and password mail arrives here.</p>}
    </Panel>
  );
}
