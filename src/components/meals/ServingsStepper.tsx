import { SERVINGS } from '@topoff/core/schemas/logs';
import { formatFraction } from '../../i18n/formatAmounts';
import { Stepper, type StepperProps } from '../forms/Stepper';

export function ServingsStepper(props: Omit<StepperProps, 'min' | 'max' | 'step' | 'format'>) {
  return <Stepper {...props} {...SERVINGS} step={SERVINGS.min} format={formatFraction} />;
}
