import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Icon, type IconShape } from '../icons/Icon';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { inputStyles } from './inputStyles';

interface Props {
  label: string;
  icon: IconShape;
  /** The chosen value in words, if there is one. */
  text?: string;
  placeholder: string;
  invalid: boolean;
  /** For a picker that opens in place. */
  open?: boolean;
  onPress(): void;
}

/** Looks like a text field, and opens a picker in place of the keyboard. */
export function ChoiceBox({ label, icon, text, placeholder, invalid, open, onPress }: Props) {
  const { t } = useTranslation();
  const value = text || placeholder;
  return (
    <Tappable
      aria-label={t('common.labeled', { label, value })}
      aria-expanded={open}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[inputStyles.box, open && inputStyles.active, invalid && inputStyles.invalid]}
    >
      <Text variant="input" style={inputStyles.chosen} grow color={text ? 'text' : 'secondary'}>
        {value}
      </Text>
      <Icon icon={icon} color={open ? 'mint' : 'secondary'} size={18} />
    </Tappable>
  );
}
