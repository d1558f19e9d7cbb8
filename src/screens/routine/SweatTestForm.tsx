import { acceptSweatTest } from '@topoff/core/api/profile';
import { BELIEVABLE_ML_PER_HOUR, sweatRateOf } from '@topoff/core/plan/sweatRate';
import { invalidField } from '@topoff/core/refusal';
import { WEIGHT_KG, type Athlete } from '@topoff/core/schemas/profile';
import {
  SWEAT_TEST_DRUNK_ML,
  sweatTestSchema,
  type SweatTest,
} from '@topoff/core/schemas/sweatTest';
import { DURATION_MIN } from '@topoff/core/schemas/workout';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormNumberField } from '../../components/forms/FormFields';
import { volumeIn, weightIn } from '../../components/forms/measures';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { SweatResultSheet } from '../../components/routine/SweatResultSheet';
import { SweatStepsCard } from '../../components/routine/SweatStepsCard';
import { plannedAmount } from '../../components/routine/wording';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { formatVolume } from '../../i18n/formatAmounts';
import { hasCode } from '../../services/api/failures';
import { useApiMutation } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { useUnits } from '../../state/usePreferences';
import { OfflineBanner } from '../sync/OfflineBanner';
import { SweatRateSection } from './SweatRateSection';

const UNLIKELY = ['sweat_rate_too_low', 'sweat_rate_too_high'] as const;
const EMPTY = { weightBeforeKg: NaN, weightAfterKg: NaN, drunkMl: NaN, durationMin: NaN };

export function SweatTestForm({ athlete, header }: { athlete: Athlete; header: ReactNode }) {
  const { t } = useTranslation();
  const toast = useToast();
  const units = useUnits();
  const today = useToday(athlete.userId);
  const { run } = useApiMutation(acceptSweatTest);
  const scroll = useRef<ScrollView>(null);
  const { subject: result, ...sheet } = useSheet<SweatTest>();
  const { control, submit, reset, watch } = useSchemaForm({
    schema: sweatTestSchema,
    defaultValues: EMPTY,
    onSubmit(test) {
      try {
        sweatRateOf(test);
      } catch (error) {
        throw inOwnUnits(error);
      }
      Keyboard.dismiss();
      sheet.open(test);
    },
  });

  function inOwnUnits(error: unknown) {
    const code = UNLIKELY.find(known => hasCode(error, known));
    if (!code) return error;
    const { min, max } = BELIEVABLE_ML_PER_HOUR;
    const limits = { min: formatVolume(min, units), max: formatVolume(max, units) };
    return invalidField('weightAfterKg', code, t(`routine.sweat.${code}`, limits));
  }

  async function accept(test: SweatTest) {
    const { sweatMlPerHour } = await run({ params: { id: athlete.userId }, body: { test } });
    reset(EMPTY);
    scroll.current?.scrollTo({ y: 0, animated: false });
    toast.show(t('routine.sweat.saved', { amount: plannedAmount(sweatMlPerHour, units) }));
  }

  const weight = { control, range: WEIGHT_KG, ...weightIn(units) };
  return (
    <Screen
      header={header}
      gap="lg"
      scrollRef={scroll}
      footer={<Button label={t('routine.sweat.workOut')} onPress={submit} />}
    >
      <OfflineBanner />
      <SweatRateSection athlete={athlete} />
      <SweatStepsCard />
      <FormNumberField {...weight} name="weightBeforeKg" label={t('routine.sweat.before')} />
      <FieldRow>
        <FormNumberField
          grow
          control={control}
          name="durationMin"
          label={t('routine.sweat.duration')}
          range={DURATION_MIN}
          suffix={t('units.symbols.min')}
          keyboardType="number-pad"
        />
        <FormNumberField
          grow
          control={control}
          name="drunkMl"
          label={t('routine.sweat.drunk')}
          range={SWEAT_TEST_DRUNK_ML}
          {...volumeIn(units)}
        />
      </FieldRow>
      <FormNumberField
        {...weight}
        name="weightAfterKg"
        label={t('routine.sweat.after')}
        onSubmitEditing={submit}
      />
      <Text variant="caption" color="secondary">
        {t('routine.sweat.private')}
      </Text>
      {result && (
        <SweatResultSheet
          key={sheet.key}
          {...sheet.props}
          test={result}
          facts={athlete}
          today={today}
          units={units}
          onConfirm={() => accept(result)}
        />
      )}
      {/* Seeing the result saves nothing, so whatever is filled in is still at stake. */}
      <DiscardGuard dirty={Object.values(watch()).some(Number.isFinite)} />
    </Screen>
  );
}
