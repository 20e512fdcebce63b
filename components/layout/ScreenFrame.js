import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants/theme';
import { ScreenHeader } from './ScreenHeader';

/** Safe areas, the header and a footer that stays above the keyboard, around unscrolled content. */
export function ScreenFrame({ title, isTab = false, actions, footer, onFooterLayout, children }) {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset itself.
  const bottomInset = isTab ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.page, safeAreaStyle]}>
      <View style={styles.column}>
        <ScreenHeader title={title} isTab={isTab} actions={actions} />
        {children}
        {footer && (
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            <View style={styles.footer} onLayout={onFooterLayout}>
              {footer}
            </View>
          </KeyboardStickyView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    backgroundColor: colors.page,
  },
});
