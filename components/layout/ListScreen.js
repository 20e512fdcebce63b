import { FlashList } from '@shopify/flash-list';
import { Keyboard, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { ScreenFrame } from './ScreenFrame';

const getRecordId = (item) => item.id;

function ItemGap() {
  return <View style={styles.itemGap} />;
}

/**
 * A screen around one virtualised list. `toolbar` stays in view; `header` scrolls with the items;
 * `empty` shows when there are none. Rows are recycled, so they must not keep state of their own.
 * Takes ScreenFrame's props, and passes `listProps` to FlashList.
 */
export function ListScreen({
  items,
  renderItem,
  getItemKey = getRecordId,
  hasItemGap = true,
  toolbar,
  header,
  empty,
  listProps,
  ...frameProps
}) {
  return (
    <ScreenFrame {...frameProps}>
      {toolbar && <View style={[styles.section, styles.toolbar]}>{toolbar}</View>}
      <FlashList
        data={items}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={getItemKey}
        ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
        ListHeaderComponent={header ? <View style={styles.section}>{header}</View> : undefined}
        ListEmptyComponent={empty}
        // FlashList's default would keep a newly added first item scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  section: { gap: spacing.md, paddingBottom: spacing.md },
  toolbar: { paddingHorizontal: spacing.page },
  itemGap: { height: spacing.md },
});
