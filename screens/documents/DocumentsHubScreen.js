import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useBikes } from '../../services/bikes.service';
import { useDocuments } from '../../services/documents.service';
import { useDocumentFilters } from './DocumentFilters';
import { DocumentList } from './DocumentList';
import { listBikeOptions } from './listBikeOptions';
import { NoDocumentsScreen } from './NoDocumentsScreen';

function DocumentsHub({ documents, bikes, navigation, frameProps }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useDocumentFilters(documents);
  const [isChoosingBike, setIsChoosingBike] = useState(false);

  const openNewDocument = (bikeId) =>
    navigation.navigate('DocumentEditor', { bikeId, category: filters.category });

  function addDocument() {
    const bikeId = bikes.length === 1 ? bikes[0].id : filters.bikeId;
    if (bikeId) openNewDocument(bikeId);
    else setIsChoosingBike(true);
  }

  const addAction = { label: t('documents.add'), onPress: addDocument };
  return (
    <>
      {documents.length === 0 ? (
        <NoDocumentsScreen action={addAction} {...frameProps} />
      ) : (
        <DocumentList
          documents={documents}
          bikes={bikes}
          filters={filters}
          onChangeFilters={setFilters}
          actions={[{ ...addAction, icon: 'add', variant: 'filled' }]}
          {...frameProps}
        />
      )}
      {isChoosingBike && (
        <OptionSheet
          title={t('documents.chooseBike')}
          options={listBikeOptions(bikes)}
          onChange={openNewDocument}
          onDismiss={() => setIsChoosingBike(false)}
        />
      )}
    </>
  );
}

export function DocumentsHubScreen({ navigation }) {
  const { t } = useTranslation();
  const documents = useDocuments();
  const bikes = useBikes();
  const frameProps = { isTab: true, title: t('common.tabs.DocumentsHub') };
  if (!documents || !bikes) return <LoadingScreen {...frameProps} />;

  return bikes.length === 0 ? (
    <NoDocumentsScreen
      message={t('documents.empty.noBikeMessage')}
      action={{ label: t('garage.addBike'), onPress: () => navigation.navigate('BikeEditor') }}
      {...frameProps}
    />
  ) : (
    <DocumentsHub
      documents={documents}
      bikes={bikes}
      navigation={navigation}
      frameProps={frameProps}
    />
  );
}
