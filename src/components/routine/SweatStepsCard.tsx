import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, tint } from '../../theme/tokens';
import { Card } from '../Card';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

const STEPS = ['before', 'during', 'after'] as const;

export function SweatStepsCard() {
  const { t } = useTranslation();
  return (
    <Card label={t('routine.sweat.how')}>
      {STEPS.map((step, index) => (
        <Row key={step} accessible gap="md">
          <Stack align="center" justify="center" style={styles.number}>
            <Text capped variant="captionStrong">
              {index + 1}
            </Text>
          </Stack>
          <Text grow color="soft">
            {t(`routine.sweat.steps.${step}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    backgroundColor: tint('water', 0.3),
  },
});
