import { shiftDate } from '@topoff/core/dates';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDate, formatDay } from '../../i18n/formatDates';
import { space } from '../../theme/tokens';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Icon } from '../icons/Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useUiAdapters } from '../UiAdaptersProvider';

interface Props {
  date: string;
  today: string;
  onChange(date: string): void;
  /** As a tab's header, whose title leaves no room for the way back to today. */
  large?: boolean;
}

export function DaySwitcher({ date, today, onChange, large }: Props) {
  const { t } = useTranslation();
  const { Picker, haptics } = useUiAdapters();
  const [picking, setPicking] = useState(false);
  const label = t('today.switcher.day');
  const name = formatDay(date, today, 'weekday');
  const thisYear = date.slice(0, 4) === today.slice(0, 4);
  const spelled = formatDate(date, thisYear ? 'short' : 'full');

  function step(days: number) {
    haptics.step();
    onChange(shiftDate(date, days));
  }

  return (
    <Stack gap="sm" style={large && styles.header}>
      <Row>
        <Tappable
          aria-label={t('common.labeled', { label, value: `${name}, ${spelled}` })}
          aria-expanded={picking}
          onPress={() => setPicking(!picking)}
          style={styles.day}
        >
          <Row gap="xs">
            <Text variant={large ? 'eyebrow' : 'small'} color="mint">
              {spelled}
            </Text>
            <Icon icon={picking ? ChevronUp : ChevronDown} color="mint" size={14} bold />
          </Row>
          <Text variant={large ? 'title' : 'subheading'} capped>
            {name}
          </Text>
        </Tappable>
        {!large && date !== today && (
          <Button small variant="quiet" label={t('common.today')} onPress={() => onChange(today)} />
        )}
        <IconButton
          icon={ChevronLeft}
          variant="raised"
          label={t('today.switcher.previous')}
          onPress={() => step(-1)}
        />
        <IconButton
          icon={ChevronRight}
          variant="raised"
          label={t('today.switcher.next')}
          onPress={() => step(1)}
        />
      </Row>
      {picking && (
        <Picker
          mode="date"
          label={label}
          value={date}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.lg, paddingBottom: space.md },
  day: { flex: 1, justifyContent: 'center' },
});
