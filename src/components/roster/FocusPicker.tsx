import { CONCERNS, STATES, type Focus } from '@topoff/core/staff/triage';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../i18n/formatAmounts';
import { colors, radius, space, tint, type ColorName } from '../../theme/tokens';
import { Card } from '../Card';
import { Row } from '../Row';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useHaptics } from '../UiAdaptersProvider';

interface Props {
  counts: ReadonlyMap<Focus, number>;
  focus: Focus | null;
  onChange(focus: Focus | null): void;
}

const CALM_INKS: Partial<Record<Focus, ColorName>> = {
  not_logged: 'soft',
  trains_unlogged: 'soft',
  ok: 'mint',
};

function Count({ of, large, counts, focus, onChange }: Props & { of: Focus; large?: boolean }) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const label = t(`roster.groups.${of}`);
  const count = counts.get(of) ?? 0;
  const ink = CALM_INKS[of] ?? 'warning';
  const chosen = of === focus;
  const align = large ? 'center' : undefined;
  return (
    <Tappable
      role="checkbox"
      aria-checked={chosen}
      aria-label={t('roster.counted', { label, count })}
      onPress={() => {
        haptics.step();
        onChange(chosen ? null : of);
      }}
      style={[
        styles.count,
        large ? styles.state : styles.concern,
        chosen && { borderColor: colors[ink], backgroundColor: tint(ink, 0.1) },
      ]}
    >
      <Text
        variant={large ? 'value' : 'strong'}
        color={count > 0 ? ink : 'soft'}
        align="center"
        capped
        style={styles.figure}
      >
        {formatNumber(count)}
      </Text>
      <Text variant="small" color="soft" align={align} grow={!large} capped>
        {label}
      </Text>
    </Tappable>
  );
}

/** The roster in three numbers, and the reasons behind them. Each is a filter. */
export function FocusPicker(props: Props) {
  const concerns = CONCERNS.filter(concern => props.counts.has(concern) || concern === props.focus);
  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="none" align="stretch">
        {STATES.map(state => (
          <Count key={state} {...props} of={state} large />
        ))}
      </Row>
      {concerns.length > 0 && (
        <Row gap="xs" lineGap="xs" align="stretch" wrap>
          {concerns.map(concern => (
            <Count key={concern} {...props} of={concern} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  count: { borderRadius: radius.small, borderWidth: 1, borderColor: colors.card },
  state: { flex: 1, paddingHorizontal: 2, paddingVertical: space.sm },
  concern: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderColor: colors.borderStrong,
    backgroundColor: colors.raised,
  },
  figure: { minWidth: space.xl, flexShrink: 0 },
});
