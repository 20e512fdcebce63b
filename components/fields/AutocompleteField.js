import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { findCompletions } from '../../domain/search';
import { MenuGroup } from '../controls/MenuGroup';
import { MenuRow } from '../controls/MenuRow';
import { TextField } from './TextField';

const MAX_COMPLETION_COUNT = 4;

/** A TextField that offers the matching `candidates`. Any other text is valid too. */
export function AutocompleteField({ candidates, ...fieldProps }) {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  // Stays true after blur: removing the list then would move the form under the next tap.
  const [isOffering, setIsOffering] = useState(false);
  const completions =
    isOffering && field.value.trim() !== ''
      ? findCompletions(candidates, field.value)
          .filter((candidate) => candidate !== field.value)
          .slice(0, MAX_COMPLETION_COUNT)
      : [];

  function setText(text, { shouldOffer }) {
    field.onChange(text);
    setIsOffering(shouldOffer);
  }

  return (
    <View style={styles.field}>
      <TextField
        autoCorrect={false}
        autoCapitalize="words"
        onChangeText={(text) => setText(text, { shouldOffer: true })}
        {...fieldProps}
      />
      {completions.length > 0 && (
        <MenuGroup>
          {completions.map((completion) => (
            <MenuRow
              key={completion}
              label={completion}
              accessory={null}
              onPress={() => setText(completion, { shouldOffer: false })}
            />
          ))}
        </MenuGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
