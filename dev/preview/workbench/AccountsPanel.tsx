import { useMutation, useQuery } from '@tanstack/react-query';
import type { DemoAccount } from '../../demo/accounts';
import { devApi } from './devApi';
import { Panel } from './Panel';
import type { SimulatedPhone } from './useSimulatedPhone';

export function AccountsPanel({
  first,
  second,
}: {
  first: SimulatedPhone;
  second?: SimulatedPhone;
}) {
  const accounts = useQuery({ queryKey: ['accounts'], queryFn: devApi.accounts });
  const signIn = useMutation({
    async mutationFn({ account, phone }: { account: DemoAccount; phone: SimulatedPhone }) {
      phone.restartWith((await devApi.signIn(account)).token);
    },
  });

  return (
    <Panel title="Demo accounts" error={accounts.error ?? signIn.error}>
      {accounts.data?.items.map(account => (
        <div key={account.email} className="account">
          <button
            title={`${account.email} / ${account.password}`}
            onClick={() => signIn.mutate({ account, phone: first })}
          >
            <strong>{account.label}</strong> <small>{account.role}</small>
            <span>{account.description}</span>
          </button>
          {second && (
            <button
              aria-label={`${second.label}: ${account.label}`}
              onClick={() => signIn.mutate({ account, phone: second })}
            >
              {second.label}
            </button>
          )}
        </div>
      ))}
      {accounts.data?.items.length === 0 && <p>None here. Create an account on the phone.</p>}
    </Panel>
  );
}
