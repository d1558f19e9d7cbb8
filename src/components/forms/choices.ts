import type { IconShape } from '../icons/Icon';

export type ChoiceValue = string | number;

export interface Choice<Value extends ChoiceValue> {
  value: Value;
  label: string;
  icon?: IconShape;
}

export function toggled<Value>(chosen: readonly Value[], value: Value): Value[] {
  return chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value];
}
