import { HEIGHT_CM } from '@topoff/core/schemas/profile';
import { parseTypedNumber } from '@topoff/core/typedInput';
import { cmToInches, inchesToCm, type Units } from '@topoff/core/units';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatHeight } from '../../i18n/formatAmounts';
import { Field, type FieldProps } from './Field';
import { FieldRow } from './FieldRow';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField } from './TextField';

type Props = FieldProps & Pick<NumberFieldProps, 'value' | 'onChange' | 'onBlur' | 'ref'>;
export type HeightFieldProps = Props & { units: Units };

interface Parts {
  feet: string;
  inches: string;
}

const SHORTEST_CM = inchesToCm(Math.ceil(cmToInches(HEIGHT_CM.min)));
const TALLEST_CM = inchesToCm(Math.floor(cmToInches(HEIGHT_CM.max)));

function toParts(cm: number | null): Parts {
  if (!cm) return { feet: '', inches: '' };
  const tenths = Math.round(cmToInches(cm) * 10);
  return { feet: String(Math.floor(tenths / 120)), inches: String((tenths % 120) / 10) };
}

function readPart(text: string): number {
  const parsed = parseTypedNumber(text.trim() || '0');
  return 'value' in parsed && parsed.value >= 0 ? parsed.value : NaN;
}

function toCm({ feet, inches }: Parts): number | null {
  return (feet + inches).trim() ? inchesToCm(readPart(feet) * 12 + readPart(inches)) : null;
}

function FeetAndInchesField({ value = null, onChange, onBlur, ref, error, ...field }: Props) {
  const { t } = useTranslation();
  const { label } = field;
  const [typed, setTyped] = useState<Parts>();
  const parts = typed && Object.is(toCm(typed), value) ? typed : toParts(value);
  const fits = value !== null && value >= HEIGHT_CM.min && value <= HEIGHT_CM.max;
  const limits = t('forms.range', {
    label,
    min: formatHeight(SHORTEST_CM, 'imperial'),
    max: formatHeight(TALLEST_CM, 'imperial'),
  });

  const partProps = (part: keyof Parts) =>
    ({
      label: t(`forms.${part}`, { label }),
      hideLabel: true,
      grow: true,
      invalid: !!error,
      keyboardType: 'decimal-pad',
      maxLength: 5,
      value: parts[part],
      onBlur,
      onChange(text: string) {
        const next = { ...parts, [part]: text };
        setTyped(next);
        onChange(toCm(next));
      },
    }) as const;

  return (
    <Field {...field} error={error && !fits ? limits : error}>
      <FieldRow>
        <TextField {...partProps('feet')} suffix={t('units.symbols.ft')} ref={ref} />
        <TextField {...partProps('inches')} suffix={t('units.symbols.in')} />
      </FieldRow>
    </Field>
  );
}

/** The value is in centimeters, whichever units are typed. */
export function HeightField({ units, ...field }: HeightFieldProps) {
  const { t } = useTranslation();
  if (units === 'imperial') return <FeetAndInchesField {...field} />;
  return <NumberField {...field} range={HEIGHT_CM} suffix={t('units.symbols.cm')} />;
}
