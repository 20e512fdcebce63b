import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { Text } from '../display/Text';
import { Overlay } from './Overlay';

// The library's own handle and background announce themselves as sliders, in English.
function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/** A bottom sheet as tall as its content, open while mounted. */
export function Sheet({ title, subtitle, onDismiss, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay onDismiss={onDismiss}>
      <View role="dialog" aria-modal aria-label={title} style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top + spacing.xxl}
          handleComponent={SheetHandle}
          backgroundComponent={SheetBackground}
          onClose={onDismiss}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}>
              <View style={styles.titles}>
                <Text variant="heading" role="heading">
                  {title}
                </Text>
                {subtitle && <Text variant="secondary">{subtitle}</Text>}
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.textSecondary,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  titles: { gap: spacing.xs },
});
