import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/controls/ChipGroup';
import { EmptyState } from '../../components/display/EmptyState';
import { Notice } from '../../components/display/Notice';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { useGroupedListProps } from '../../components/layout/useGroupedListProps';
import { listTimelineItems } from '../../domain/timeline/listTimelineItems';
import { useBike } from '../../services/bikes.service';
import { useTimeline } from '../../services/timeline.service';
import { TimelineEntry } from './TimelineEntry';
import { TimelineYear } from './TimelineYear';

const FILTER_TYPES = ['service', 'document', 'incident', 'reminder'];

const isDatedItem = (item) => Boolean(item?.year ?? item?.entry?.date);

function Timeline({ title, bike, entries, navigation }) {
  const { t } = useTranslation();
  const [selectedFilter, setSelectedFilter] = useState('all');
  const [isNewestFirst, setIsNewestFirst] = useState(true);

  const presentTypes = FILTER_TYPES.filter((type) => entries.some((entry) => entry.type === type));
  // Deleting the last record of the selected type removes its chip.
  const filter = presentTypes.includes(selectedFilter) ? selectedFilter : 'all';
  const items = useMemo(() => {
    const shownEntries = entries.filter((entry) => filter === 'all' || entry.type === filter);
    return listTimelineItems(shownEntries, { isNewestFirst });
  }, [entries, filter, isNewestFirst]);
  const groupedListProps = useGroupedListProps(`${filter} ${isNewestFirst}`);

  function renderItem(item, index) {
    const railProps = {
      hasLineAbove: index > 0 && isDatedItem(item),
      hasLineBelow: isDatedItem(items[index + 1]),
    };
    return item.kind === 'year' ? (
      <TimelineYear year={item.year} {...railProps} />
    ) : (
      <TimelineEntry bike={bike} entry={item.entry} {...railProps} />
    );
  }

  const actions = [
    {
      icon: 'swap-vertical-outline',
      label: t(isNewestFirst ? 'timeline.showOldestFirst' : 'timeline.showNewestFirst'),
      onPress: () => setIsNewestFirst(!isNewestFirst),
    },
    {
      icon: 'share-outline',
      label: t('bike.exports.timeline.label'),
      onPress: () => navigation.navigate('ExportPreview', { bikeId: bike.id, kind: 'timeline' }),
    },
  ];
  const filterChips = (
    <ChipGroup
      isScrollable
      label={t('timeline.filter')}
      options={['all', ...presentTypes].map((value) => ({
        value,
        label: t(`timeline.filters.${value}`),
      }))}
      value={filter}
      onChange={setSelectedFilter}
    />
  );

  return (
    <ListScreen
      {...groupedListProps}
      title={title}
      actions={entries.length > 0 ? actions : []}
      toolbar={presentTypes.length > 0 && filterChips}
      items={items}
      renderItem={renderItem}
      header={
        entries.length > 0 &&
        presentTypes.length === 0 && <Notice message={t('timeline.empty.message')} />
      }
      empty={
        <EmptyState
          icon="git-commit-outline"
          title={t('timeline.empty.title')}
          message={t('timeline.empty.message')}
          action={{
            label: t('timeline.empty.action'),
            onPress: () =>
              navigation.navigate('BikeEditor', { bikeId: bike.id, focusField: 'purchaseDate' }),
          }}
        />
      }
    />
  );
}

export function TimelineScreen({ route, navigation }) {
  const { t } = useTranslation();
  const bike = useBike(route.params.bikeId);
  const entries = useTimeline(route.params.bikeId);
  const title = t('bike.sections.Timeline');
  if (!entries) return <LoadingScreen title={title} />;
  return <Timeline title={title} bike={bike} entries={entries} navigation={navigation} />;
}
