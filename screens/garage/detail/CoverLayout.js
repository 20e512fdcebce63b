import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { BackButton } from '../../../components/layout/ScreenHeader';
import { ScreenTitle } from '../../../components/layout/ScreenTitle';
import { colors, radii, sizes, spacing } from '../../../constants/theme';
import { BikeCover } from '../BikeCover';

const COVER_HEIGHT = 250;
const BAR_HEIGHT = 68;
const COVER_SCROLL_DISTANCE = COVER_HEIGHT - radii.sheet - BAR_HEIGHT;

/** The cover with a round-topped page over it. The bar turns solid once the cover has scrolled away. */
export function CoverLayout({ bike, actions, children }) {
  const insets = useSafeAreaInsets();
  const [isBarSolid, setIsBarSolid] = useState(false);

  return (
    <View style={styles.column}>
      <View
        style={[
          styles.bar,
          { height: insets.top + BAR_HEIGHT, paddingTop: insets.top },
          isBarSolid && styles.solidBar,
        ]}
      >
        <BackButton />
        <ScreenTitle aria-hidden numberOfLines={1} style={styles.barTitle}>
          {isBarSolid && bike.name}
        </ScreenTitle>
        {actions.map((action) => (
          <IconButton
            key={action.label}
            variant={bike.coverPhotoId ? 'overImage' : 'plain'}
            {...action}
          />
        ))}
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsBarSolid(event.nativeEvent.contentOffset.y > COVER_SCROLL_DISTANCE)
        }
      >
        <BikeCover
          isHeader
          bike={bike}
          style={[
            styles.cover,
            { height: insets.top + COVER_HEIGHT, paddingTop: insets.top + spacing.xxl },
          ]}
        />
        <View style={[styles.page, { paddingBottom: insets.bottom + spacing.xl }]}>{children}</View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
  },
  solidBar: { backgroundColor: colors.page },
  barTitle: { flex: 1, marginLeft: sizes.touchTarget, textAlign: 'center' },
  cover: { paddingBottom: spacing.xxl },
  page: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});
