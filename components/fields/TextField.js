import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, typography } from '../../constants/theme';
import { FieldBox } from './FieldBox';
import { FieldMessage } from './FieldMessage';

/** The input props of a serial number, which autocorrection must leave alone. */
export const SERIAL_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
};

/**
 * A labelled text input bound to `name` in the form of `control`. `deps` names the fields to
 * revalidate with it. Other props reach the TextInput.
 */
export function TextField({
  control,
  name,
  deps,
  label,
  icon,
  hint,
  helpText,
  accessory,
  multiline = false,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name, rules: { deps } });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);

  function registerInput(input) {
    inputRef.current = input;
    field.ref(input);
  }

  function handleBlur() {
    setIsFocused(false);
    // Passing through an empty field is no mistake; Save reports it if it is required.
    if (field.value !== '') field.onBlur();
  }

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={() => inputRef.current.focus()}>
        <FieldBox
          icon={icon}
          label={label}
          isFocused={isFocused}
          hasError={fieldState.invalid}
          accessory={accessory}
        >
          <TextInput
            ref={registerInput}
            aria-label={label}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            multiline={multiline}
            autoComplete="off"
            keyboardAppearance="dark"
            placeholderTextColor={colors.placeholder}
            underlineStyle={styles.underline}
            style={[styles.input, !multiline && styles.singleLine]}
            contentStyle={[styles.content, multiline && styles.multilineContent]}
            {...inputProps}
          />
        </FieldBox>
      </Pressable>
      <FieldMessage error={fieldState.error} hint={hint} helpText={helpText} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.body, paddingHorizontal: 0, backgroundColor: colors.input },
  // Paper applies this as a minimum height, so large text still fits.
  singleLine: { height: 24 },
  content: { paddingTop: 0, paddingBottom: 0 },
  multilineContent: { minHeight: 80 },
  underline: { display: 'none' },
});
