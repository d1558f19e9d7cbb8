import { Switch } from './Switch';
import type { SimulatedPhone } from './useSimulatedPhone';

export function PhoneFrame({ phone, tablet }: { phone: SimulatedPhone; tablet?: boolean }) {
  return (
    <section className={tablet ? 'device tablet' : 'device'} aria-label={phone.label}>
      <iframe key={phone.starts} title={phone.label} src={`/?phone=${phone.name}`} />
      <footer>
        <Switch label="Airplane mode" on={phone.airplane} onChange={phone.setAirplane} />
        <button onClick={phone.restart}>Restart app</button>
      </footer>
    </section>
  );
}
