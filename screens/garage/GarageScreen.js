import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchBar } from '../../components/controls/SearchBar';
import { EmptyState } from '../../components/display/EmptyState';
import { NoSearchResults } from '../../components/display/NoSearchResults';
import { BikeDrawing } from '../../components/drawings/BikeDrawing';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { radii, spacing } from '../../constants/theme';
import { searchBikes } from '../../domain/bikes/bikeList';
import { useBikes } from '../../services/bikes.service';
import { BackupPrompt } from '../backup/BackupPrompt';
import { BikeCard } from './BikeCard';

const MIN_BIKE_COUNT_FOR_SEARCH = 4;

export function GarageScreen({ navigation }) {
  const { t } = useTranslation();
  const bikes = useBikes();
  const [query, setQuery] = useState('');
  const title = t('common.tabs.Garage');
  if (!bikes) return <LoadingScreen isTab title={title} />;

  const addAction = {
    label: t('garage.addBike'),
    onPress: () => navigation.navigate('BikeEditor'),
  };
  const hasSearch = bikes.length >= MIN_BIKE_COUNT_FOR_SEARCH || query !== '';
  const emptyState =
    bikes.length === 0 ? (
      <EmptyState
        drawing={<BikeDrawing kind="ebike" style={styles.emptyDrawing} />}
        title={t('garage.empty.title')}
        message={t('garage.empty.message')}
        action={addAction}
      />
    ) : (
      <NoSearchResults keyPrefix="garage.noMatch" onClearQuery={() => setQuery('')} />
    );

  return (
    <ListScreen
      isTab
      title={title}
      actions={bikes.length > 0 ? [{ ...addAction, icon: 'add', variant: 'filled' }] : []}
      toolbar={
        hasSearch && <SearchBar label={t('garage.search')} value={query} onChange={setQuery} />
      }
      items={searchBikes(bikes, query)}
      renderItem={(bike) => <BikeCard bike={bike} />}
      empty={emptyState}
      listProps={{ ListHeaderComponent: BackupPrompt }}
    />
  );
}

const styles = StyleSheet.create({
  emptyDrawing: {
    width: '100%',
    aspectRatio: 1.5,
    marginBottom: spacing.lg,
    borderRadius: radii.sheet,
  },
});
