import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../i18n/formatDates';
import { colors, radius, size, tint } from '../../theme/tokens';
import { Icon } from '../icons/Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { DayDisc, type DayMark } from './DayDisc';

interface Props {
  date: string;
  today: string;
  chosen: boolean;
  workoutCount: number;
  mark: DayMark | undefined;
  onChoose(date: string): void;
}

const DISC = 34;

export const CalendarCell = memo(function Cell({
  date,
  today,
  chosen,
  workoutCount,
  mark,
  onChoose,
}: Props) {
  const { t } = useTranslation();
  const past = date < today;
  const game = mark === 'game';
  const ink = game ? 'onMint' : 'text';
  const fadedInk = mark ? 'soft' : 'secondary';
  const words = [
    formatDate(date, 'long'),
    date === today && t('common.today'),
    mark && t('schedule.calendar.workouts', { count: workoutCount }),
    game && t('schedule.calendar.game'),
  ];
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={words.filter(Boolean).join(', ')}
      onPress={() => onChoose(date)}
      style={styles.cell}
    >
      <View
        style={[styles.circle, styles.ring, date === today && styles.halo, chosen && styles.chosen]}
      >
        <DayDisc mark={mark && past ? 'past' : mark} size={DISC}>
          <Text capped variant={chosen ? 'button' : 'strong'} color={past ? fadedInk : ink}>
            {Number(date.slice(8))}
          </Text>
        </DayDisc>
        {game && (
          <View style={[styles.circle, styles.badge]}>
            <Icon icon={Trophy} color="carbs" size={11} bold />
          </View>
        )}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  ring: { width: size.target, height: size.target },
  halo: { backgroundColor: tint('mint', 0.12), borderWidth: 2, borderColor: colors.mint },
  chosen: { borderWidth: 2, borderColor: colors.text },
  badge: { position: 'absolute', top: -4, right: -4, padding: 3, backgroundColor: colors.page },
});
