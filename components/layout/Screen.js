import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { ScreenFrame } from './ScreenFrame';

// Room below the focused field for its message or completions.
const FOCUSED_FIELD_MARGIN = 96;

/** A scrolling screen that keeps the focused field above the keyboard. Takes ScreenFrame's props. */
export function Screen({ children, ...frameProps }) {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame
      {...frameProps}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
