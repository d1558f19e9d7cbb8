import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { MS_PER_MINUTE } from '@topoff/core/dates';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import type { PickerProps } from '../services/adapters/ui';
import { clock } from './clock';
import { crashReporter } from './crashReporter';

/** Times are picked on a day when no clocks changed, so that every minute exists. */
const PLAIN_DAY = '2025-01-15';
const YEARS_WORTH_A_LIST = 5;

const offsetMs = (at: number) => clock.utcOffsetMin(at) * MS_PER_MINUTE;

// The system's pickers use the phone's current zone, which Date's local getters may not.
function toInstant(date: string, time = '12:00') {
  const wallClock = Date.parse(`${date}T${time}:00Z`);
  return new Date(wallClock - offsetMs(wallClock));
}

function toValue(mode: PickerProps['mode'], picked: Date) {
  const wallClock = new Date(picked.getTime() + offsetMs(picked.getTime())).toISOString();
  return mode === 'date' ? wallClock.slice(0, 10) : wallClock.slice(11, 16);
}

function systemProps({ mode, value, minDate, maxDate }: PickerProps) {
  if (mode === 'time') {
    return { mode, value: toInstant(PLAIN_DAY, value) };
  }
  return {
    mode,
    value: toInstant(value),
    minimumDate: minDate ? toInstant(minDate) : undefined,
    maximumDate: maxDate ? toInstant(maxDate) : undefined,
  };
}

function spansManyYears({ minDate, maxDate }: PickerProps) {
  return Number(maxDate?.slice(0, 4)) - Number(minDate?.slice(0, 4)) > YEARS_WORTH_A_LIST;
}

// The library's own Android component reopens its dialog whenever a callback's identity changes.
function AndroidDialog(props: PickerProps) {
  const { mode } = props;
  const finish = useEffectEvent((picked?: Date) => {
    if (picked) {
      props.onChange(toValue(mode, picked));
    }
    props.onClose();
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...systemProps(props),
      is24Hour: uses24HourClock(),
      startOnYearSelection: spansManyYears(props),
      onValueChange: (_event, picked) => finish(picked),
      onDismiss: () => finish(),
      onError(error) {
        crashReporter.report(error);
        finish();
      },
    }),
  );

  useEffect(() => {
    open();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(crashReporter.report);
    };
  }, [mode]);

  return null;
}

export function Picker(props: PickerProps) {
  if (Platform.OS === 'android') {
    return <AndroidDialog {...props} />;
  }
  return (
    <DateTimePicker
      {...systemProps(props)}
      accessibilityLabel={props.label}
      display="spinner"
      themeVariant="dark"
      style={styles.wheels}
      onValueChange={(_event, picked) => props.onChange(toValue(props.mode, picked))}
    />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
