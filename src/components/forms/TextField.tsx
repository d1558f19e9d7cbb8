import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { inputColors, inputStyles } from './inputStyles';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange(value: string): void;
  /** A unit shown after the text. */
  suffix?: string;
  /** Outlined as wrong, for a part of a field that shows the error itself. */
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  suffix,
  invalid = !!error,
  onChange,
  onFocus,
  onBlur,
  secureTextEntry,
  style,
  ...input
}: TextFieldProps) {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, grow }}>
      <View
        style={[
          inputStyles.box,
          secureTextEntry && inputStyles.endsInButton,
          focused && inputStyles.active,
          invalid && inputStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? suffix}
          secureTextEntry={secureTextEntry && !revealed}
          // Or else the keyboard would drop and rise again between two fields.
          submitBehavior={input.returnKeyType === 'next' ? 'submit' : undefined}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyles.input, input.multiline && inputStyles.multiline, style]}
          {...inputColors}
          {...input}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}
