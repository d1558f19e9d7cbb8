import { NO_ADJUSTMENTS } from '@topoff/core/plan/adjustments';
import type { Adjustments } from '@topoff/core/schemas/profile';
import type { Units } from '@topoff/core/units';
import type { Control } from 'react-hook-form';
import { Stepper } from '../forms/Stepper';
import { useBinding } from '../forms/useBinding';
import { dialWords, type Dial } from './dials';

interface Props {
  dial: Dial;
  control: Control<Adjustments, unknown, Adjustments>;
  minor: boolean;
  units: Units;
  onTurn(): void;
}

export function DialRow({ dial, control, minor, units, onTurn }: Props) {
  const { name, range, minorMin = range.min, step, standard } = dial;
  const { value, onChange, error } = useBinding({ control, name });

  function turn(next: number) {
    onChange(next === standard ? dial.read(NO_ADJUSTMENTS) : next);
    onTurn();
  }

  return (
    <Stepper
      inline
      {...dialWords(dial, units)}
      error={error}
      min={minor ? minorMin : range.min}
      max={range.max}
      step={step}
      format={amount => dial.format(amount, units)}
      color={(value ?? standard) === standard ? 'text' : 'mint'}
      value={value ?? standard}
      onChange={turn}
    />
  );
}
