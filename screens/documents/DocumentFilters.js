import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { collectFilterValues } from '../../domain/documents/documentList';
import { DOCUMENT_CATEGORIES } from '../../domain/schemas/document';
import { CountedFilter } from './CountedFilter';

export const NO_FILTERS = { bikeId: null, category: null };

// A selection lapses when its chip disappears, as after deleting the only manual.
const keepIfOffered = (value, values) => (values.size > 1 && values.has(value) ? value : null);

/** Returns `[{ bikeId, category }, setFilters]`. */
export function useDocumentFilters(documents) {
  const [selection, setSelection] = useState(NO_FILTERS);
  const { bikeIds, categories } = collectFilterValues(documents);
  const filters = {
    bikeId: keepIfOffered(selection.bikeId, bikeIds),
    category: keepIfOffered(selection.category, categories),
  };
  return [filters, setSelection];
}

export function DocumentFilters({ documents, bikes, counts, filters, onChange }) {
  const { t } = useTranslation();
  const { bikeIds, categories } = collectFilterValues(documents);
  return (
    <>
      {bikeIds.size > 1 && (
        <CountedFilter
          label={t('common.bike')}
          allLabel={t('common.allBikes')}
          options={bikes
            .filter((bike) => bikeIds.has(bike.id))
            .map((bike) => ({ value: bike.id, label: bike.name }))}
          countsByValue={counts.countsByBikeId}
          value={filters.bikeId}
          onChange={(bikeId) => onChange({ ...filters, bikeId })}
        />
      )}
      {categories.size > 1 && (
        <CountedFilter
          label={t('documents.fields.category')}
          allLabel={t('documents.filters.allCategories')}
          options={DOCUMENT_CATEGORIES.filter((category) => categories.has(category)).map(
            (category) => ({ value: category, label: t(`common.documentCategories.${category}`) }),
          )}
          countsByValue={counts.countsByCategory}
          value={filters.category}
          onChange={(category) => onChange({ ...filters, category })}
        />
      )}
    </>
  );
}
