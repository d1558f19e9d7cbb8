import { progressOf } from '@topoff/core/progress/intake';
import type { WaterPace } from '@topoff/core/progress/waterPace';
import type { DayTargets } from '@topoff/core/schemas/day';
import { GLASS_ML } from '@topoff/core/units';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/i18n';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { WaterCup } from './WaterCup';

interface Props {
  targets: DayTargets;
  drunkMl: number;
  pace?: WaterPace['pace'];
  /** The day has ended, so nothing is left to go. */
  over?: boolean;
  /** A second line, such as the volumes. */
  detail?: string;
  large?: boolean;
  action?: ReactNode;
}

export const WaterSummary = memo(function ({
  targets,
  drunkMl,
  pace,
  over,
  detail,
  large,
  action,
}: Props) {
  const { glassesDrunk, glassesRemaining } = progressOf(targets, { kcal: 0, waterMl: drunkMl });
  const status = glassesRemaining === 0 ? 'done' : pace;
  const toGo = glassesRemaining > 0 && !over;
  return (
    <Row gap={large ? 'lg' : 'md'}>
      <WaterCup progress={drunkMl / (targets.waterGlasses * GLASS_ML)} height={large ? 84 : 58} />
      <Row grow wrap justify="space-between">
        <Stack gap="none" accessible style={styles.words}>
          <Text variant={large ? 'value' : 'subheading'}>
            {t('drinks.count', { drunk: glassesDrunk, goal: targets.waterGlasses })}
          </Text>
          {(toGo || status) && (
            <Text variant="caption" color="soft">
              {toGo && t('drinks.toGo', { count: glassesRemaining })}
              {toGo && status && ' · '}
              {status && (
                <Text variant="captionStrong" color={status === 'behind' ? 'warning' : 'mint'}>
                  {t(`drinks.paces.${status}`)}
                </Text>
              )}
            </Text>
          )}
          {detail ? (
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          ) : null}
        </Stack>
        {action}
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: 110 } });
