import { nutrientsOf } from '@topoff/core/nutrients';
import { savedMealSchema, type Helping, type SavedMeal } from '@topoff/core/schemas/logs';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { IconButton } from '../IconButton';
import { HelpingLines } from '../meals/HelpingLines';
import { NutrientChips } from '../meals/NutrientChips';
import { ServingsStepper } from '../meals/ServingsStepper';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';

interface PartProps {
  part: Helping;
  plate: boolean;
  onServings(servings: number): void;
  onRemove?(): void;
}

interface Props {
  visible: boolean;
  title: string;
  meal: SavedMeal;
  plate: boolean;
  onSave(meal: SavedMeal): Promise<void>;
  onClose(): void;
}

function Part({ part, plate, onServings, onRemove }: PartProps) {
  const { t } = useTranslation();
  const { name } = part.serving;
  return (
    <Stack gap="sm">
      <Row>
        <Stack grow>
          <HelpingLines helpings={[part]} plate={plate} />
        </Stack>
        {onRemove && (
          <IconButton icon={X} label={t('myFoods.meal.remove', { name })} onPress={onRemove} />
        )}
      </Row>
      <ServingsStepper
        hideLabel
        label={t('myFoods.meal.servingsOf', { name })}
        value={part.servings}
        onChange={onServings}
      />
    </Stack>
  );
}

export function SavedMealSheet({ meal, plate, onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const { control, submit, dirty, watch, setValue } = useSchemaForm({
    schema: savedMealSchema,
    defaultValues: meal,
    onSubmit: onSave,
  });
  const parts = watch('parts');
  const setParts = (next: Helping[]) => setValue('parts', next, { shouldDirty: true });

  return (
    <Sheet {...sheet} dirty={dirty} footer={<Button label={t('common.save')} onPress={submit} />}>
      <FormTextField
        control={control}
        name="name"
        label={t('myFoods.name')}
        placeholder={t('myFoods.meal.nameExample')}
        onSubmitEditing={submit}
      />
      {parts.map((part, index) => (
        <Part
          key={index}
          part={part}
          plate={plate}
          onServings={servings =>
            setParts(parts.map(other => (other === part ? { ...part, servings } : other)))
          }
          onRemove={
            parts.length > 1 ? () => setParts(parts.filter(other => other !== part)) : undefined
          }
        />
      ))}
      {!plate && <NutrientChips nutrients={nutrientsOf(parts)} />}
    </Sheet>
  );
}
