import { clamp } from '@topoff/core/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatNumber } from '../../i18n/formatAmounts';
import { colors, size, space, tint, type ColorName } from '../../theme/tokens';
import { announce } from '../announce';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { RowText } from '../RowText';
import { Text } from '../Text';
import { useHaptics } from '../UiAdaptersProvider';
import { Field, type FieldProps } from './Field';

export interface StepperProps extends FieldProps {
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  format?(value: number): string;
  /** Of the value. */
  color?: ColorName;
  /** Beside its label and hint, as a row of a RowGroup. */
  inline?: boolean;
}

/** With less room than both need, the buttons drop under the words. */
const INLINE_WIDTH = { words: 72, track: 176 };

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  format = amount => formatNumber(amount, 2),
  color,
  inline,
  ...field
}: StepperProps) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const { fontScale } = useWindowDimensions();
  const { label } = field;

  function move(by: number) {
    // Rounded, so that steps of 0.1 don't drift.
    const next = clamp(Number((value + by).toFixed(4)), min, max);
    haptics.step();
    announce(format(next));
    onChange(next);
  }

  const track = (
    <Row
      role="group"
      aria-label={label}
      gap={inline ? 'none' : 'sm'}
      style={inline ? [styles.beside, { flexBasis: INLINE_WIDTH.track * fontScale }] : styles.track}
    >
      <IconButton
        icon={Minus}
        variant="raised"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => move(-step)}
      />
      <Text
        variant={inline ? 'strong' : 'value'}
        color={color}
        align="center"
        aria-live="polite"
        grow
      >
        {format(value)}
      </Text>
      <IconButton
        icon={Plus}
        variant="raised"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => move(step)}
      />
    </Row>
  );

  if (!inline) return <Field {...field}>{track}</Field>;
  return (
    <Field hideLabel label={label} error={field.error}>
      <Row wrap style={styles.line}>
        <View style={[styles.words, { flexBasis: INLINE_WIDTH.words * fontScale }]}>
          <RowText title={label} subtitle={field.hint} />
        </View>
        {track}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.sm },
  // The words take the spare room, and the buttons fill a line only when it is their own.
  words: { flexDirection: 'row', flexGrow: 100 },
  beside: { flexGrow: 1, flexShrink: 1 },
  track: {
    padding: space.xs,
    borderRadius: size.target / 2 + space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tint('text', 0.03),
  },
});
