import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../../components/attachments/Thumbnail';
import { Touchable } from '../../../components/controls/Touchable';
import { Card } from '../../../components/display/Card';
import { Icon } from '../../../components/display/Icon';
import { Text } from '../../../components/display/Text';
import { colors, radii, spacing } from '../../../constants/theme';
import { getFileKind } from '../../../domain/attachments/fileTypes';
import { PageStrip } from './PageStrip';
import { PageToolbar } from './PageToolbar';

/** The selected page beside `scanControls`, above the controls that edit the pages. */
export function PagesCard({ pageEditor, scanControls, onOpenViewer }) {
  const { t } = useTranslation();
  const { selectedPage, edits } = pageEditor;
  const showsFileName = Boolean(selectedPage.fileName) && getFileKind(selectedPage) !== 'image';

  return (
    <Card variant="navy">
      <View style={styles.row}>
        <Touchable aria-label={t('documents.pages.open')} onPress={onOpenViewer}>
          <Thumbnail attachment={selectedPage} style={styles.preview} />
          <View style={styles.expandBadge}>
            <Icon name="expand-outline" size={16} color="text" />
          </View>
        </Touchable>
        <View style={styles.scanColumn}>
          {showsFileName && (
            <Text variant="secondary" numberOfLines={2}>
              {selectedPage.fileName}
            </Text>
          )}
          {scanControls}
        </View>
      </View>
      {edits.pages.length > 1 && <PageStrip pageEditor={pageEditor} />}
      <PageToolbar pageEditor={pageEditor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  preview: { width: 92, height: 124, borderRadius: spacing.sm, backgroundColor: colors.navyLight },
  expandBadge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  scanColumn: { flex: 1, gap: spacing.sm },
});
