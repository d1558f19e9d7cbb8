import type { Range } from '@topoff/core/schemas/fields';
import { parseTypedNumber } from '@topoff/core/typedInput';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { typedRange, type Conversion, type Measure } from './measures';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Measure, Omit<TextFieldProps, 'value' | 'onChange'> {
  /** In the stored unit. Null while the field is empty, and NaN while it can't be read. */
  value: number | null | undefined;
  onChange(value: number | null): void;
  /** The schema's limits, in the stored unit. */
  range: Range;
}

// The decimal pad has no minus sign.
const SIGNED_PAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function asText(value: number | null, conversion?: Conversion): string {
  if (value === null || Number.isNaN(value)) return '';
  return String(Number(conversion ? conversion.toTyped(value).toFixed(1) : value.toFixed(2)));
}

export function NumberField({
  value = null,
  onChange,
  range,
  conversion,
  error,
  ...field
}: NumberFieldProps) {
  const { t } = useTranslation();
  const limits = conversion ? typedRange(range, conversion) : range;
  // What was typed stays as it was typed, until the value or its unit is changed from outside.
  const [typed, setTyped] = useState<{ text: string; value: number | null; suffix?: string }>();
  const text =
    typed && Object.is(typed.value, value) && typed.suffix === field.suffix
      ? typed.text
      : asText(value, conversion);

  function read(entry: string): number | null {
    const parsed = parseTypedNumber(entry, limits);
    if ('problem' in parsed) return parsed.problem === 'empty' ? null : NaN;
    return conversion ? conversion.toStored(parsed.value) : parsed.value;
  }

  function explain(message: string): string {
    const parsed = parseTypedNumber(text, limits);
    if ('problem' in parsed) return t(`forms.number.${parsed.problem}`);
    const outside = parsed.value < limits.min || parsed.value > limits.max;
    if (!conversion || !outside) return message;
    return t('forms.range', {
      label: field.label,
      min: limits.min,
      max: `${limits.max} ${field.suffix}`,
    });
  }

  return (
    <TextField
      keyboardType={range.min < 0 ? SIGNED_PAD : 'decimal-pad'}
      maxLength={12}
      {...field}
      value={text}
      error={error && explain(error)}
      onChange={entry => {
        const next = read(entry);
        setTyped({ text: entry, value: next, suffix: field.suffix });
        onChange(next);
      }}
    />
  );
}
