import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** `keyPrefix` names a group of translations with `title`, `message` and `action`. */
export function NoSearchResults({ keyPrefix, onClearQuery }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      action={{ label: t(`${keyPrefix}.action`), variant: 'outlined', onPress: onClearQuery }}
    />
  );
}
