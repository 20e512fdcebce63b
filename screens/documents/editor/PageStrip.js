import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/attachments/Thumbnail';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/display/Icon';
import { Spinner } from '../../../components/display/Spinner';
import { colors, radii, spacing } from '../../../constants/theme';

/** The thumbnails of all pages, to select one, and a tile that adds more. */
export function PageStrip({ pageEditor }) {
  const { t } = useTranslation();
  const { pages, selectedIndex } = pageEditor.edits;
  return (
    <View role="radiogroup" aria-label={t('documents.pages.label')} style={styles.strip}>
      {pages.map((page, index) => (
        <Touchable
          key={page.key}
          role="radio"
          aria-label={t('documents.pages.number', { number: index + 1 })}
          aria-checked={index === selectedIndex}
          onPress={() => pageEditor.selectIndex(index)}
          style={[styles.tile, index === selectedIndex && styles.selectedTile]}
        >
          <Thumbnail attachment={page} style={styles.thumbnail} />
        </Touchable>
      ))}
      <Touchable
        aria-label={t('documents.pages.add')}
        isDisabled={pageEditor.isBusy}
        onPress={pageEditor.addFromChosenSource}
        style={[styles.tile, styles.addTile]}
      >
        {pageEditor.isBusy ? <Spinner /> : <Icon name="add" size={26} />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    width: 54,
    height: 70,
    padding: 2,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.navyLight,
  },
  selectedTile: { borderColor: colors.accent },
  addTile: { alignItems: 'center', justifyContent: 'center', borderStyle: 'dashed' },
  thumbnail: { flex: 1, borderRadius: 6 },
});
