import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { DataRow } from '../../../components/display/DataRow';
import { SectionHeading } from '../../../components/display/SectionHeading';
import { useFormatters } from '../../../context/SettingsContext';
import { formatBikeField } from '../../../domain/bikes/formatBikeField';

const LISTED_FIELDS = [
  'colour',
  'frameSize',
  'wheelSize',
  'marks',
  'registrationNumber',
  'motor',
  'batterySerial',
  'batteryCapacityWh',
  'lock',
  'keyNumber',
  'keyCount',
  'purchaseDate',
  'purchasePrice',
  'seller',
  'saleDate',
  'salePrice',
];
const SERIAL_FIELDS = ['registrationNumber', 'batterySerial', 'keyNumber'];

/** Every recorded field that the headline does not show. */
export function BikeData({ bike }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const rows = [
    ...LISTED_FIELDS.map((field) => ({
      label: t(`bike.fields.${field}`),
      value: formatBikeField(bike, field, formatters),
      isCopyable: SERIAL_FIELDS.includes(field),
    })),
    ...bike.customFields.map((customField) => ({ ...customField, isCopyable: true })),
  ].filter((row) => row.value !== '');
  if (rows.length === 0) return null;

  return (
    <>
      <SectionHeading>{t('bike.dataHeading')}</SectionHeading>
      <MenuGroup variant="plain">
        {rows.map((row, index) => (
          <DataRow key={index} {...row} />
        ))}
      </MenuGroup>
    </>
  );
}
