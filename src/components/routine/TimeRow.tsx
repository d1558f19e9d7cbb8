import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../i18n/formatDates';
import { colors, radius, space, tint } from '../../theme/tokens';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useUiAdapters } from '../UiAdaptersProvider';

interface Props {
  label: string;
  note?: string;
  /** The note is about something to put right. */
  warn?: boolean;
  /** The time only follows another row's. */
  inherited?: boolean;
  value: string;
  onChange(time: string): void;
}

export function TimeRow({ label, note, warn, inherited, value, onChange }: Props) {
  const { t } = useTranslation();
  const { Picker } = useUiAdapters();
  const [open, setOpen] = useState(false);
  const spoken = [t('common.labeled', { label, value: formatTime(value) }), note];
  return (
    <View>
      <Tappable
        aria-label={spoken.filter(Boolean).join('. ')}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.row}
      >
        <Stack gap="none" grow>
          <Text variant="strong">{label}</Text>
          {note ? (
            <Text variant="caption" color={warn ? 'warning' : 'secondary'}>
              {note}
            </Text>
          ) : null}
        </Stack>
        <View style={[styles.time, !inherited && styles.own]}>
          <Text variant="strong" color={inherited ? 'soft' : 'mint'}>
            {formatTime(value)}
          </Text>
        </View>
      </Tappable>
      {open && (
        <Picker
          mode="time"
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  time: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  own: { borderColor: tint('mint', 0.5), backgroundColor: tint('mint', 0.12) },
});
