// Each group takes `getFieldProps(name)`, which supplies a field's control, label and hint.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SectionHeading } from '../../../components/display/SectionHeading';
import { AutocompleteField } from '../../../components/fields/AutocompleteField';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { DateField } from '../../../components/fields/DateField';
import { MoneyField } from '../../../components/fields/MoneyField';
import { NumberField } from '../../../components/fields/NumberField';
import { SERIAL_INPUT_PROPS, TextField } from '../../../components/fields/TextField';
import { BRANDS } from '../../../constants/brands';
import { shouldShowEbikeFields, shouldShowSaleFields } from '../../../domain/bikes/bikeForm';
import { BIKE_KINDS, BIKE_STATUSES } from '../../../domain/schemas/bike';
import { FrameNumberField } from '../../scan/FrameNumberField';

const KIND_ICONS = { bike: 'bicycle-outline', ebike: 'flash-outline' };

export function IdentityFields({ getFieldProps, bikeId }) {
  const { t } = useTranslation();
  const kindOptions = BIKE_KINDS.map((kind) => ({
    value: kind,
    label: t(`common.bikeKinds.${kind}`),
    icon: KIND_ICONS[kind],
  }));
  return (
    <>
      <TextField
        {...getFieldProps('name')}
        icon="text-outline"
        placeholder={t('bike.editor.namePlaceholder')}
      />
      <ChoiceField {...getFieldProps('kind')} options={kindOptions} />
      <AutocompleteField {...getFieldProps('brand')} icon="shield-outline" candidates={BRANDS} />
      <TextField {...getFieldProps('model')} icon="bicycle-outline" autoCorrect={false} />
      <FrameNumberField {...getFieldProps('frameNumber')} bikeId={bikeId} />
      <NumberField {...getFieldProps('year')} icon="time-outline" />
      <TextField {...getFieldProps('colour')} icon="color-palette-outline" />
    </>
  );
}

export function EbikeFields({ control, getFieldProps }) {
  const { t } = useTranslation();
  const isVisible = useWatch({ control, compute: shouldShowEbikeFields });
  if (!isVisible) return null;

  return (
    <>
      <SectionHeading>{t('bike.editor.ebikeHeading')}</SectionHeading>
      <TextField
        {...getFieldProps('batterySerial')}
        {...SERIAL_INPUT_PROPS}
        icon="battery-full-outline"
      />
      <TextField {...getFieldProps('motor')} icon="flash-outline" autoCorrect={false} />
      <TextField {...getFieldProps('keyNumber')} {...SERIAL_INPUT_PROPS} icon="key-outline" />
    </>
  );
}

export function PurchaseFields({ getFieldProps }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('bike.editor.purchaseHeading')}</SectionHeading>
      <DateField {...getFieldProps('purchaseDate')} />
      <MoneyField {...getFieldProps('purchasePrice')} />
      <TextField {...getFieldProps('seller')} icon="storefront-outline" autoCapitalize="words" />
    </>
  );
}

export function StatusFields({ control, getFieldProps }) {
  const { t } = useTranslation();
  const hasSaleFields = useWatch({ control, compute: shouldShowSaleFields });
  const statusOptions = BIKE_STATUSES.map((status) => ({
    value: status,
    label: t(`common.bikeStatuses.${status}`),
  }));
  return (
    <>
      <ChoiceField {...getFieldProps('status')} options={statusOptions} />
      {hasSaleFields && (
        <>
          <DateField {...getFieldProps('saleDate')} />
          <MoneyField {...getFieldProps('salePrice')} currencyName="saleCurrency" />
        </>
      )}
    </>
  );
}
