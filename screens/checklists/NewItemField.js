import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { MAX_SHORT_TEXT_LENGTH } from '../../constants/limits';
import { colors, radii, sizes, spacing, typography } from '../../constants/theme';
import { useAddItem } from '../../services/checklists.service';

/** Adds an item on Enter and keeps the keyboard open for the next one. */
export function NewItemField({ checklistId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addItem = useAddItem();
  const inputRef = useRef(null);
  const [input, setInput] = useState('');
  const text = input.trim();

  function submitItem() {
    if (text === '') return;
    setInput('');
    addItem.mutate({ checklistId, text }, { onError: () => setInput(text) });
  }

  // Leaving the screen adds what was typed, so that it is not lost.
  useEffect(() => navigation.addListener('beforeRemove', submitItem));

  return (
    <View style={styles.row}>
      <TextInput
        ref={inputRef}
        aria-label={t('checklists.item.new')}
        placeholder={t('checklists.item.new')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        enterKeyHint="next"
        blurOnSubmit={false}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={submitItem}
        style={styles.input}
      />
      <IconButton
        icon="add"
        variant="filled"
        label={t('checklists.item.add')}
        onPress={() => (text === '' ? inputRef.current.focus() : submitItem())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.input,
    color: colors.text,
    outlineColor: colors.accent,
  },
});
