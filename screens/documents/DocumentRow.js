import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { Card } from '../../components/display/Card';
import { Icon } from '../../components/display/Icon';
import { Text } from '../../components/display/Text';
import { SplitRow } from '../../components/layout/SplitRow';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../context/SettingsContext';
import { trimToFirstMatch } from '../../domain/documents/splitAtMatches';
import { joinParts } from '../../domain/text';
import { useBike } from '../../services/bikes.service';
import { HighlightedText } from './HighlightedText';

function MatchingLine({ line, terms }) {
  return (
    <View style={styles.matchingLine}>
      <Icon name="search-outline" size={16} color="textSecondary" />
      <HighlightedText
        variant="secondary"
        color="text"
        numberOfLines={2}
        text={trimToFirstMatch(line, terms)}
        terms={terms}
      />
    </View>
  );
}

/** A document as a card. In search results, `match` is `{ terms, line }`. */
export function DocumentRow({ document, showsBikeName = false, match, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const bike = useBike(document.bikeId);
  if (!bike) return null;

  const { title, category, date, amount, currency, vendor, extraPages } = document;
  const summary = joinParts([
    t(`common.documentCategories.${category}`),
    date && formatDate(date),
    extraPages.length > 0 && t('documents.pages.count', { count: extraPages.length + 1 }),
  ]);
  const origin = joinParts([showsBikeName && bike.name, vendor]);

  return (
    <Card isFlush onPress={onPress}>
      <View style={styles.row}>
        <Thumbnail attachment={document} style={styles.thumbnail} />
        <View style={styles.texts}>
          <SplitRow>
            <HighlightedText
              variant="bodyStrong"
              numberOfLines={2}
              text={title}
              terms={match?.terms}
            />
            {amount !== null && (
              <Text variant="bodyStrong">{formatMoney(amount, currency ?? bike.currency)}</Text>
            )}
          </SplitRow>
          <Text variant="secondary">{summary}</Text>
          {origin !== '' && (
            <HighlightedText
              variant="secondary"
              numberOfLines={2}
              text={origin}
              terms={match?.terms}
            />
          )}
        </View>
      </View>
      {Boolean(match?.line) && <MatchingLine {...match} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  thumbnail: { width: 52, height: 68, borderRadius: spacing.sm },
  texts: { flex: 1, gap: spacing.xs },
  matchingLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.accentDivider,
  },
});
