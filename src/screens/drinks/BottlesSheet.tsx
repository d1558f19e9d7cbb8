import { DRINK_ML, volumeSchema } from '@topoff/core/schemas/logs';
import { MAX_BOTTLES, type Athlete } from '@topoff/core/schemas/profile';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/forms/FormFields';
import { volumeIn } from '../../components/forms/measures';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Sheet } from '../../components/Sheet';
import { useJournalActions } from '../../state/useJournal';
import { useUnits } from '../../state/usePreferences';

interface Props {
  athlete: Athlete;
  visible: boolean;
  onClose(): void;
}

const schema = z.object({ sizes: z.array(volumeSchema.nullable()) });
const PLACES = Array.from({ length: MAX_BOTTLES }, (_, place) => place);

export function BottlesSheet({ athlete: { userId, bottlesMl }, visible, onClose }: Props) {
  const { t } = useTranslation();
  const units = useUnits();
  const { editProfile } = useJournalActions(userId);
  const { control, submit, dirty } = useSchemaForm({
    schema,
    defaultValues: { sizes: PLACES.map(place => bottlesMl[place] ?? null) },
    async onSubmit({ sizes }) {
      await editProfile({ bottlesMl: [...new Set(sizes.filter(ml => ml !== null))] });
      onClose();
    },
  });

  return (
    <Sheet
      visible={visible}
      title={t('drinks.bottles.title')}
      subtitle={t('drinks.bottles.hint')}
      dirty={dirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submit} />}
    >
      {PLACES.map(place => (
        <FormNumberField
          key={place}
          control={control}
          name={`sizes.${place}`}
          label={t('drinks.bottles.field', { number: place + 1 })}
          placeholder={t('common.optional')}
          range={DRINK_ML}
          {...volumeIn(units)}
        />
      ))}
    </Sheet>
  );
}
