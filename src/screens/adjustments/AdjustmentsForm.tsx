import { useNavigation } from '@react-navigation/native';
import { setAdjustments } from '@topoff/core/api/profile';
import { laterOf } from '@topoff/core/dates';
import { adjustsAnything, NO_ADJUSTMENTS } from '@topoff/core/plan/adjustments';
import { TRAINING_LOADS, type TrainingLoad } from '@topoff/core/plan/macros';
import { adjustmentsSchema, isMinor, type Athlete } from '@topoff/core/schemas/profile';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustedNote } from '../../components/adjustments/AdjustedNote';
import { DialRow } from '../../components/adjustments/DialRow';
import { DIALS } from '../../components/adjustments/dials';
import { TargetChangeCard } from '../../components/adjustments/TargetChangeCard';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/forms/DiscardGuard';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useToast } from '../../components/useToast';
import { useApiMutation } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { useUnits } from '../../state/usePreferences';
import { OfflineBanner } from '../sync/OfflineBanner';
import { useSampleDay } from './useSampleDay';

interface Props {
  athlete: Athlete;
  header: ReactNode;
  openAt?: string;
}

export function AdjustmentsForm({ athlete, header, openAt }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const units = useUnits();
  const id = athlete.userId;
  const today = useToday(id);
  const save = useApiMutation(setAdjustments);
  const { load, showLoad, sample } = useSampleDay(id, laterOf(openAt ?? today, today));
  const { control, submit, dirty, saving, watch, reset } = useSchemaForm({
    schema: adjustmentsSchema,
    defaultValues: athlete.adjustments ?? NO_ADJUSTMENTS,
    async onSubmit(values) {
      const adjustments = adjustsAnything(values) ? values : null;
      await save.run({ params: { id }, body: { adjustments } });
      toast.show(t(adjustments ? 'adjustments.saved' : 'adjustments.wasReset'));
      navigation.goBack();
    },
  });
  const draft = watch();
  const minor = isMinor(athlete.birthDate, today);
  const notes = [
    minor && t('adjustments.minor'),
    t('adjustments.hardDays'),
    t('adjustments.fromToday'),
  ];

  return (
    <Screen
      header={header}
      footer={
        <Button label={t('adjustments.save')} disabled={!dirty && !saving} onPress={submit} />
      }
    >
      <OfflineBanner />
      <Segments<TrainingLoad>
        label={t('adjustments.showOn')}
        options={TRAINING_LOADS.map(value => ({ value, label: t(`adjustments.loads.${value}`) }))}
        value={load}
        onChange={showLoad}
      />
      <TargetChangeCard facts={athlete} adjustments={draft} sample={sample} today={today} />
      <RowGroup note={notes.filter(Boolean).join(' ')}>
        {DIALS.map(dial => (
          <DialRow
            key={dial.key}
            dial={dial}
            control={control}
            minor={minor}
            units={units}
            onTurn={() => showLoad(dial.load ?? load)}
          />
        ))}
      </RowGroup>
      {adjustsAnything(draft) && (
        <Button
          variant="secondary"
          icon={RotateCcw}
          label={t('adjustments.reset')}
          onPress={() => reset(NO_ADJUSTMENTS, { keepDefaultValues: true })}
        />
      )}
      <AdjustedNote adjustedBy={athlete.adjustedBy} date={today} />
      <DiscardGuard dirty={dirty} />
    </Screen>
  );
}
