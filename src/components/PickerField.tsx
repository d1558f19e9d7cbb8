import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import type { PickerProps } from '../services/adapters/ui';
import { Field, type FieldProps } from './Field';
import { Icon, type IconShape } from './icons/Icon';
import { inputStyles } from './inputStyles';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useUiAdapters } from './UiAdaptersProvider';

interface Props extends FieldProps {
  icon: IconShape;
  /** The chosen value in words, if there is one. */
  text?: string;
  placeholder: string;
  picker: Omit<PickerProps, 'label' | 'onClose'>;
}

/** What DateField and TimeField share: a box that opens the platform's picker. */
export function PickerField({ icon, text, placeholder, picker, ...field }: Props) {
  const { t } = useTranslation();
  const { Picker } = useUiAdapters();
  const [open, setOpen] = useState(false);
  // Android's picker is a dialog. iOS's wheels open in place and need the whole width.
  const inPlace = open && Platform.OS !== 'android';
  return (
    <Field {...field} wide={inPlace}>
      <Tappable
        aria-label={t('common.labeled', { label: field.label, value: text ?? placeholder })}
        aria-expanded={open}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(!open);
        }}
        style={[inputStyles.box, open && inputStyles.active, !!field.error && inputStyles.invalid]}
      >
        <Text variant="input" style={inputStyles.chosen} grow color={text ? 'text' : 'secondary'}>
          {text ?? placeholder}
        </Text>
        <Icon icon={icon} color={open ? 'mint' : 'secondary'} size={18} />
      </Tappable>
      {open && <Picker {...picker} label={field.label} onClose={() => setOpen(false)} />}
    </Field>
  );
}
