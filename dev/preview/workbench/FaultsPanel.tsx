import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Faults } from '../../server/faults';
import { devApi } from './devApi';
import { Panel } from './Panel';
import { Switch } from './Switch';

const SWITCHES = [
  ['delay', 'Delay replies'],
  ['fail', 'Fail requests'],
  ['forbid', 'Answer 403'],
  ['denyPush', 'Deny push'],
] as const;

export function FaultsPanel() {
  const stored = useQuery({ queryKey: ['faults'], queryFn: devApi.faults });
  const [chosen, setChosen] = useState<Faults>();
  const save = useMutation({ mutationFn: devApi.setFaults, scope: { id: 'faults' } });
  const faults = chosen ?? stored.data;

  function change(next: Faults) {
    setChosen(next);
    save.mutate(next);
  }

  return (
    <Panel title="Server faults" error={stored.error ?? save.error}>
      {faults &&
        SWITCHES.map(([fault, label]) => (
          <Switch
            key={fault}
            label={label}
            on={faults[fault]}
            onChange={on => change({ ...faults, [fault]: on })}
          />
        ))}
    </Panel>
  );
}
