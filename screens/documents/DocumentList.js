import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../components/controls/SearchBar';
import { EmptyState } from '../../components/display/EmptyState';
import { Spinner } from '../../components/display/Spinner';
import { ListScreen } from '../../components/layout/ListScreen';
import { filterDocuments } from '../../domain/documents/documentList';
import { DocumentFilters, NO_FILTERS } from './DocumentFilters';
import { DocumentRow } from './DocumentRow';
import { useDocumentSearch } from './useDocumentSearch';

function NoMatchState({ search, onClearFilters }) {
  const { t } = useTranslation();
  if (search.isLoading) return <Spinner size="large" />;

  function showAllDocuments() {
    search.clearQuery();
    onClearFilters();
  }

  const cause = search.results.length > 0 ? 'filters' : 'query';
  return (
    <EmptyState
      icon="search-outline"
      title={t('documents.noMatch.title')}
      message={t(`documents.noMatch.${cause}.message`)}
      action={{
        label: t(`documents.noMatch.${cause}.action`),
        variant: 'outlined',
        onPress: cause === 'filters' ? onClearFilters : showAllDocuments,
      }}
    />
  );
}

/** A screen that searches and filters `documents`. Takes ScreenFrame's props. */
export function DocumentList({ documents, bikes, filters, onChangeFilters, ...frameProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const search = useDocumentSearch(documents);
  const { matches, ...counts } = filterDocuments(search.results, filters);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [search.searchBarProps.value]);

  return (
    <ListScreen
      toolbar={<SearchBar label={t('documents.search')} {...search.searchBarProps} />}
      header={
        <DocumentFilters
          documents={documents}
          bikes={bikes}
          counts={counts}
          filters={filters}
          onChange={onChangeFilters}
        />
      }
      items={matches}
      renderItem={(document) => (
        <DocumentRow
          document={document}
          showsBikeName={bikes.length > 1}
          match={search.getMatch(document)}
          onPress={() => navigation.navigate('DocumentEditor', { documentId: document.id })}
        />
      )}
      empty={<NoMatchState search={search} onClearFilters={() => onChangeFilters(NO_FILTERS)} />}
      listProps={{ ref: listRef }}
      {...frameProps}
    />
  );
}
