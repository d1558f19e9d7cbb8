import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { FIRST_PHONE } from '../../standIns/phoneSettings';
import { AccountsPanel } from './AccountsPanel';
import { FaultsPanel } from './FaultsPanel';
import { MailPanel } from './MailPanel';
import { Panel } from './Panel';
import { PhoneFrame } from './PhoneFrame';
import { Switch } from './Switch';
import { useSimulatedPhone } from './useSimulatedPhone';

const client = new QueryClient();

export function Workbench() {
  const first = useSimulatedPhone(FIRST_PHONE, 'Phone 1');
  const second = useSimulatedPhone('second', 'Phone 2');
  const [both, setBoth] = useState(false);
  const [tablet, setTablet] = useState(false);

  return (
    <QueryClientProvider client={client}>
      <div className={both || tablet ? 'workbench crowded' : 'workbench'}>
        <div className="controls">
          <aside aria-label="Accounts">
            <h1>
              <img src="/icon.svg" alt="" /> Topoff <small>Preview</small>
            </h1>
            <AccountsPanel first={first} second={both ? second : undefined} />
          </aside>
          <aside aria-label="Tools">
            <Panel title="Devices">
              <Switch label="Second phone" on={both} onChange={setBoth} />
              <Switch label="Tablet size" on={tablet} onChange={setTablet} />
              <Switch
                label="12-hour clock"
                on={first.twelveHour}
                onChange={on => [first, second].forEach(phone => phone.setTwelveHour(on))}
              />
            </Panel>
            <FaultsPanel />
            <MailPanel />
          </aside>
        </div>
        <main>
          <PhoneFrame phone={first} tablet={tablet} />
          {both && <PhoneFrame phone={second} />}
        </main>
      </div>
    </QueryClientProvider>
  );
}
