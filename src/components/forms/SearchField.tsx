import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { IconButton } from '../IconButton';
import { Icon } from '../icons/Icon';
import { inputColors, inputStyles } from './inputStyles';

interface Props {
  label: string;
  /** The label, unless given. */
  placeholder?: string;
  value: string;
  onChange(value: string): void;
  onFocus?(): void;
  ref?: Ref<TextInput>;
}

export function SearchField({
  label,
  placeholder = label,
  value,
  onChange,
  onFocus,
  ...input
}: Props) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[inputStyles.box, inputStyles.endsInButton, focused && inputStyles.active]}>
      <Icon icon={Search} color="secondary" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={inputStyles.input}
        {...inputColors}
        {...input}
      />
      {value !== '' && (
        <IconButton icon={X} label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}
