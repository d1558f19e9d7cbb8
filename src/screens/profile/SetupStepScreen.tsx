import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { SetupValues } from '@topoff/core/schemas/profileForm';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { size, space } from '../../theme/tokens';
import type { Step, StepParams } from './setupSteps';

interface Props {
  navigation: NativeStackNavigationProp<StepParams>;
  step: Step;
  steps: readonly Step[];
  byParent: boolean;
  action?: ReactNode;
  onFinish(): unknown;
}

export function SetupStepScreen({ navigation, step, steps, byParent, action, onFinish }: Props) {
  const { t } = useTranslation();
  const { trigger } = useFormContext<SetupValues>();
  const number = steps.indexOf(step) + 1;
  const next = steps[number];
  const position = t('profile.step', { step: number, steps: steps.length });
  const voice = { context: byParent ? 'child' : undefined };

  async function goOn() {
    if (!next) return onFinish();
    if (await trigger(step.fields, { shouldFocus: true })) {
      Keyboard.dismiss();
      navigation.navigate(next.name);
    }
  }

  return (
    <Screen
      glow
      gap="xl"
      header={
        <Row gap="md" style={styles.header}>
          {(byParent || number > 1) && (
            <IconButton
              icon={ChevronLeft}
              variant="raised"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          )}
          <Stack grow>
            <ProgressBar
              thin
              progress={number / steps.length}
              label={t('profile.progress')}
              valueText={position}
            />
          </Stack>
          {action}
        </Row>
      }
      footer={
        <Button
          label={next ? t('common.continue') : t('profile.preview.finish', voice)}
          onPress={goOn}
        />
      }
    >
      <Stack gap="xs">
        <Text variant="eyebrow" color="mint">
          {position}
        </Text>
        <Text variant="title" role="heading">
          {t(`profile.steps.${step.name}.title`, voice)}
        </Text>
        <Text color="soft">{t(`profile.steps.${step.name}.message`, voice)}</Text>
      </Stack>
      {step.content}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { minHeight: size.target + 2 * space.md } });
