import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBar } from '../../../components/controls/SearchBar';
import { NoSearchResults } from '../../../components/display/NoSearchResults';
import { Spinner } from '../../../components/display/Spinner';
import { ListScreen } from '../../../components/layout/ListScreen';
import { sortByDateProximity } from '../../../domain/history/sortByDateProximity';
import { useBikeDocuments } from '../../../services/documents.service';
import { DocumentRow } from '../../documents/DocumentRow';
import { useDocumentSearch } from '../../documents/useDocumentSearch';

/** Params: `bikeId` and the entry's `date`. Returns the choice as the editor's `documentId` param. */
export function LinkDocumentScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId, date } = route.params;
  const documents = useBikeDocuments(bikeId);
  const sortedDocuments = useMemo(
    () => sortByDateProximity(documents ?? [], date),
    [documents, date],
  );
  const search = useDocumentSearch(sortedDocuments);

  const noMatchState = (
    <NoSearchResults keyPrefix="history.document.noMatch" onClearQuery={search.clearQuery} />
  );
  return (
    <ListScreen
      title={t('history.document.link')}
      toolbar={<SearchBar label={t('documents.search')} {...search.searchBarProps} />}
      items={search.results}
      renderItem={(document) => (
        <DocumentRow
          document={document}
          match={search.getMatch(document)}
          onPress={() =>
            navigation.popTo('ServiceEditor', { documentId: document.id }, { merge: true })
          }
        />
      )}
      empty={search.isLoading ? <Spinner size="large" /> : noMatchState}
    />
  );
}
