import type { Pin } from '@topoff/core/plan/routine';
import { invalidField } from '@topoff/core/refusal';
import { MAIN_SLOTS, routineSchema } from '@topoff/core/schemas/profile';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormPills, FormTimeField, FormWeekdayPicker } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../Sheet';
import { slotName } from '../today/slots';

export interface PinEdit {
  title: string;
  pin: Pin;
  others: readonly Pin[];
  /** Already part of the routine. */
  pinned?: boolean;
}

interface Props extends PinEdit {
  visible: boolean;
  onChange(pins: Pin[]): void;
  onClose(): void;
}

const pinsSchema = routineSchema.shape.pins;

export function PinSheet({ pin, others, pinned, onChange, ...sheet }: Props) {
  const { t } = useTranslation();

  function finish(pins: Pin[]) {
    onChange(pins.sort((a, b) => a.time.localeCompare(b.time)));
    sheet.onClose();
  }

  const { control, submit, dirty } = useSchemaForm({
    schema: pinsSchema.element,
    defaultValues: pin,
    onSubmit(changed) {
      const pins = [...others, changed];
      const [clash] = pinsSchema.safeParse(pins).error?.issues ?? [];
      if (clash) throw invalidField('weekdays', 'invalid_input', clash.message);
      finish(pins);
    },
  });

  return (
    <Sheet
      {...sheet}
      subtitle={t('routine.pins.rule')}
      dirty={dirty}
      footer={
        <>
          <Button label={t('routine.pins.pin')} onPress={submit} />
          {pinned && (
            <Button
              variant="secondary"
              label={t('routine.pins.unpin')}
              onPress={() => finish([...others])}
            />
          )}
        </>
      }
    >
      <FormPills
        control={control}
        name="slot"
        label={t('routine.pins.meal')}
        options={MAIN_SLOTS.map(slot => ({ value: slot, label: slotName({ slot }) }))}
      />
      <FormTimeField control={control} name="time" label={t('routine.pins.time')} />
      <FormWeekdayPicker control={control} name="weekdays" label={t('routine.pins.weekdays')} />
    </Sheet>
  );
}
