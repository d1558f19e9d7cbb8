import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../i18n/formatAmounts';
import { colors, size, space, tint } from '../theme/tokens';
import { announce } from './announce';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';
import { useHaptics } from './UiAdaptersProvider';

export interface StepperProps extends FieldProps {
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  format?(value: number): string;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  format = amount => formatNumber(amount, 2),
  ...field
}: StepperProps) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const { label } = field;

  function move(by: number) {
    // Rounded, so that steps of 0.1 don't drift.
    const next = Math.min(max, Math.max(min, Number((value + by).toFixed(4))));
    haptics.step();
    announce(format(next));
    onChange(next);
  }

  return (
    <Field {...field}>
      <Row role="group" aria-label={label} style={styles.track}>
        <IconButton
          icon={Minus}
          variant="raised"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => move(-step)}
        />
        <Text variant="value" align="center" aria-live="polite" grow>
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
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: space.xs,
    borderRadius: size.target / 2 + space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tint('text', 0.03),
  },
});
