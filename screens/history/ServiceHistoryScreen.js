import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { SearchBar } from '../../components/controls/SearchBar';
import { EmptyState } from '../../components/display/EmptyState';
import { NoSearchResults } from '../../components/display/NoSearchResults';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { useGroupedListProps } from '../../components/layout/useGroupedListProps';
import { listServiceItems, searchServices } from '../../domain/history/serviceList';
import { useBike } from '../../services/bikes.service';
import { useReadings, useServices } from '../../services/history.service';
import { useBikeRecords } from '../../services/records.service';
import { ServiceRow } from './ServiceRow';
import { ServiceYearHeading } from './ServiceYearHeading';
import { CostCard } from './summary/CostCard';
import { WearTiles } from './summary/WearTiles';
import { useShareServiceCsv } from './useShareServiceCsv';

const MIN_SERVICE_COUNT_FOR_SEARCH = 10;

function ServiceHistory({ bike, services, readings, documents, addAction }) {
  const { t } = useTranslation();
  const shareServiceCsv = useShareServiceCsv();
  const [query, setQuery] = useState('');
  const groupedListProps = useGroupedListProps(query);
  const items = useMemo(
    () => listServiceItems(searchServices(services, query, t)),
    [services, query, t],
  );

  const hasServices = services.length > 0;
  const isSearching = hasServices && query !== '';
  const hasSearch = services.length >= MIN_SERVICE_COUNT_FOR_SEARCH || isSearching;
  const shareAction = {
    icon: 'share-outline',
    label: t('history.csv.export'),
    onPress: () => shareServiceCsv({ bike, services, documents }),
  };
  const summary = (
    <>
      <CostCard bike={bike} services={services} readings={readings} />
      <WearTiles bike={bike} services={services} />
    </>
  );
  const emptyState = hasServices ? (
    <NoSearchResults keyPrefix="history.noMatch" onClearQuery={() => setQuery('')} />
  ) : (
    <EmptyState
      icon="construct-outline"
      title={t('history.empty.title')}
      message={t('history.empty.message')}
      action={addAction}
    />
  );

  const renderItem = (item) =>
    item.kind === 'year' ? (
      <ServiceYearHeading bike={bike} year={item.year} services={item.services} />
    ) : (
      <ServiceRow bike={bike} service={item.service} isFirst={item.isFirst} isLast={item.isLast} />
    );

  return (
    <ListScreen
      {...groupedListProps}
      title={t('bike.sections.ServiceHistory')}
      actions={hasServices ? [shareAction] : []}
      toolbar={
        hasSearch && <SearchBar label={t('history.search')} value={query} onChange={setQuery} />
      }
      header={hasServices && !isSearching && summary}
      items={items}
      renderItem={renderItem}
      empty={emptyState}
      footer={hasServices && <Button {...addAction} />}
    />
  );
}

export function ServiceHistoryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const records = {
    bike: useBike(bikeId),
    services: useServices(bikeId),
    readings: useReadings(bikeId),
    documents: useBikeRecords('documents', bikeId),
  };
  if (!Object.values(records).every(Boolean)) {
    return <LoadingScreen title={t('bike.sections.ServiceHistory')} />;
  }

  const addAction = {
    label: t('history.add'),
    onPress: () => navigation.navigate('ServiceEditor', { bikeId }),
  };
  return <ServiceHistory {...records} addAction={addAction} />;
}
