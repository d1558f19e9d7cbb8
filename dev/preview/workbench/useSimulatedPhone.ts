import { useState } from 'react';
import { phoneSettings } from '../../standIns/phoneSettings';

export function useSimulatedPhone(name: string, label: string) {
  const settings = phoneSettings(name);
  const [airplane, setAirplane] = useState(settings.get('airplane') !== null);
  const [starts, setStarts] = useState(0);
  const restart = () => setStarts(count => count + 1);
  return {
    name,
    label,
    airplane,
    starts,
    setAirplane(on: boolean) {
      settings.set('airplane', on ? 'on' : null);
      setAirplane(on);
    },
    twelveHour: settings.get('twelveHour') !== null,
    setTwelveHour(on: boolean) {
      settings.set('twelveHour', on ? 'on' : null);
      restart();
    },
    restart,
    /** The app finds the token in its vault, as it would after an earlier sign-in. */
    restartWith(token: string) {
      settings.set('token', token);
      settings.set('scheduled', null);
      restart();
    },
  };
}
export type SimulatedPhone = ReturnType<typeof useSimulatedPhone>;
