import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';
import { spacing } from '../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';

const MAX_SCALE = 5;
// The current page and its two neighbours.
const MOUNTED_PAGE_COUNT = 3;

function PagerControls({ index, pageCount, onSelectIndex }) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        variant="accent"
        label={t('photos.pager.previous')}
        isDisabled={index === 0}
        onPress={() => onSelectIndex(index - 1)}
      />
      <Text variant="secondary" accessibilityLiveRegion="polite">
        {t('photos.pager.position', { position: index + 1, total: pageCount })}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="accent"
        label={t('photos.pager.next')}
        isDisabled={index === pageCount - 1}
        onPress={() => onSelectIndex(index + 1)}
      />
    </View>
  );
}

/**
 * Fills its parent with `pages` to swipe, pinch and double-tap. The parent keeps `index` in range
 * and in step with `onIndexChange`. `renderPage(page, { index, pageSize })` runs only for pages
 * near the current one. Gestures cover the pages, so a page cannot hold a button.
 */
export function ZoomPager({ pages, index, onIndexChange, getPageKey, renderPage }) {
  const galleryRef = useRef(null);
  const [pageSize, setPageSize] = useState(null);

  function measurePage({ nativeEvent: { layout } }) {
    // A screen that another one covers can measure as empty.
    if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={measurePage}>
        {pageSize && (
          <Gallery
            // Gallery keeps its index when pages are removed, even past the end.
            key={pages.length}
            ref={galleryRef}
            data={pages}
            keyExtractor={getPageKey}
            initialIndex={index}
            onIndexChange={onIndexChange}
            renderItem={(page, pageIndex) => (
              <View aria-hidden={pageIndex !== index} style={{ maxWidth: pageSize.width }}>
                {renderPage(page, { index: pageIndex, pageSize })}
              </View>
            )}
            windowSize={MOUNTED_PAGE_COUNT}
            maxScale={MAX_SCALE}
            gap={spacing.page}
            tapOnEdgeToItem={false}
          />
        )}
      </View>
      {pages.length > 1 && (
        <PagerControls
          index={index}
          pageCount={pages.length}
          onSelectIndex={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
