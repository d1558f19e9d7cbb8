import { CONCERNS, STATES, type Focus } from '@topoff/core/staff/triage';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { formatNumber } from '../../i18n/formatAmounts';
import { colors, radius, space, tint } from '../../theme/tokens';
import { Card } from '../Card';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useHaptics } from '../UiAdaptersProvider';

interface Props {
  counts: ReadonlyMap<Focus, number>;
  focus: Focus | null;
  onChange(focus: Focus | null): void;
}

const INKS = { needs_attention: 'warning', not_logged: 'soft', ok: 'mint' } as const;

/** The roster in three numbers, and the reasons behind the first. Each is a filter. */
export function FocusPicker({ counts, focus, onChange }: Props) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const toggle = (tapped: Focus) => onChange(tapped === focus ? null : tapped);
  const concerns = CONCERNS.filter(concern => counts.has(concern) || concern === focus);

  return (
    <>
      <Card gap="none" style={styles.strip}>
        {STATES.map(state => {
          const label = t(`roster.groups.${state}`);
          const count = counts.get(state) ?? 0;
          const ink = INKS[state];
          const chosen = { borderColor: colors[ink], backgroundColor: tint(ink, 0.1) };
          return (
            <Tappable
              key={state}
              role="checkbox"
              aria-checked={state === focus}
              aria-label={t('roster.counted', { label, count })}
              onPress={() => {
                haptics.step();
                toggle(state);
              }}
              style={[styles.stat, state === focus && chosen]}
            >
              <Text variant="value" color={count > 0 ? ink : 'soft'} align="center" capped>
                {formatNumber(count)}
              </Text>
              <Text variant="small" color="soft" align="center" capped>
                {label}
              </Text>
            </Tappable>
          );
        })}
      </Card>
      {concerns.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
        >
          <Row>
            {concerns.map(concern => (
              <Pill
                key={concern}
                role="checkbox"
                chosen={concern === focus}
                label={t('roster.counted', {
                  label: t(`roster.concerns.${concern}`),
                  count: counts.get(concern) ?? 0,
                })}
                onPress={() => toggle(concern)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', padding: space.xs },
  stat: {
    flex: 1,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.card,
  },
});
