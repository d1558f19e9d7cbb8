import { useState } from 'react';
import { Platform } from 'react-native';
import type { PickerProps } from '../../services/adapters/ui';
import type { IconShape } from '../icons/Icon';
import { useUiAdapters } from '../UiAdaptersProvider';
import { ChoiceBox } from './ChoiceBox';
import { Field, type FieldProps } from './Field';

interface Props extends FieldProps {
  icon: IconShape;
  text?: string;
  placeholder: string;
  picker: Omit<PickerProps, 'label' | 'onClose'>;
}

/** What DateField and TimeField share: a box that opens the platform's picker. */
export function PickerField({ icon, text, placeholder, picker, ...field }: Props) {
  const { Picker } = useUiAdapters();
  const [open, setOpen] = useState(false);
  // Android's picker is a dialog. iOS's wheels open in place and need the whole width.
  const inPlace = open && Platform.OS !== 'android';
  return (
    <Field {...field} wide={inPlace}>
      <ChoiceBox
        {...{ icon, text, placeholder, open }}
        label={field.label}
        invalid={!!field.error}
        onPress={() => setOpen(!open)}
      />
      {open && <Picker {...picker} label={field.label} onClose={() => setOpen(false)} />}
    </Field>
  );
}
