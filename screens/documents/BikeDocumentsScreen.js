import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { useBike } from '../../services/bikes.service';
import { useBikeDocuments } from '../../services/documents.service';
import { useDocumentFilters } from './DocumentFilters';
import { DocumentList } from './DocumentList';
import { NoDocumentsScreen } from './NoDocumentsScreen';

function BikeDocuments({ title, bike, documents, navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useDocumentFilters(documents);
  const addAction = {
    label: t('documents.add'),
    onPress: () =>
      navigation.navigate('DocumentEditor', { bikeId: bike.id, category: filters.category }),
  };
  if (documents.length === 0) return <NoDocumentsScreen title={title} action={addAction} />;

  return (
    <DocumentList
      title={title}
      documents={documents}
      bikes={[bike]}
      filters={filters}
      onChangeFilters={setFilters}
      footer={<Button {...addAction} />}
    />
  );
}

export function BikeDocumentsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const bike = useBike(route.params.bikeId);
  const documents = useBikeDocuments(route.params.bikeId);
  const title = t('bike.sections.Documents');
  if (!bike || !documents) return <LoadingScreen title={title} />;
  return <BikeDocuments title={title} bike={bike} documents={documents} navigation={navigation} />;
}
