import { ChipGroup } from '../../components/controls/ChipGroup';
import { useFormatters } from '../../context/SettingsContext';
import { sumBy } from '../../domain/collections';
import { joinParts } from '../../domain/text';

/** A row of filter chips with their counts, led by the chip `allLabel`, whose value is null. */
export function CountedFilter({ allLabel, options, countsByValue, ...chipGroupProps }) {
  const { formatNumber } = useFormatters();
  const totalCount = sumBy([...countsByValue], ([, count]) => count);
  const appendCount = (label, count = 0) => joinParts([label, formatNumber(count)]);
  const countedOptions = [
    { value: null, label: appendCount(allLabel, totalCount) },
    ...options.map(({ value, label }) => ({
      value,
      label: appendCount(label, countsByValue.get(value)),
    })),
  ];
  return <ChipGroup isScrollable options={countedOptions} {...chipGroupProps} />;
}
