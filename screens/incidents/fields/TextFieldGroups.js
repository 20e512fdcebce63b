import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { Icon } from '../../../components/display/Icon';
import { SectionHeading } from '../../../components/display/SectionHeading';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { SERIAL_INPUT_PROPS, TextField } from '../../../components/fields/TextField';
import { useFormatters } from '../../../context/SettingsContext';
import { describeParkingSpot } from '../../../domain/parking/parkingSpot';
import { useParkingSpot } from '../../../services/parking.service';

function IncidentField({ form, name, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      control={form.control}
      name={name}
      label={t(`incidents.fields.${name}`)}
      {...fieldProps}
    />
  );
}

/** Offers `value` from the dossier while the field `name` is empty, so it never replaces typed text. */
function SuggestedValue({ form, name, label, value }) {
  const currentValue = useParsedValues(form, [name])[name];
  if (currentValue || !value) return null;
  return (
    <MenuGroup>
      <MenuRow
        label={label}
        description={value}
        accessory={<Icon name="add-circle-outline" />}
        onPress={() => form.setValues({ [name]: value })}
      />
    </MenuGroup>
  );
}

export function PlaceFields({ form, kind, bike }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const spot = useParkingSpot(bike.id);
  return (
    <>
      <IncidentField
        form={form}
        name="place"
        icon="location-outline"
        placeholder={t('incidents.placeholders.place')}
        multiline
      />
      {spot && (
        <SuggestedValue
          form={form}
          name="place"
          label={t('incidents.useParkingSpot', { savedAt: formatDateTime(spot.savedAt) })}
          value={describeParkingSpot(spot)}
        />
      )}
      {kind === 'theft' && (
        <>
          <IncidentField
            form={form}
            name="lock"
            icon="lock-closed-outline"
            placeholder={t('incidents.placeholders.lock')}
          />
          <SuggestedValue
            form={form}
            name="lock"
            label={t('incidents.useLock')}
            value={bike.lock}
          />
          <IncidentField
            form={form}
            name="lockedTo"
            icon="link-outline"
            placeholder={t('incidents.placeholders.lockedTo')}
          />
        </>
      )}
    </>
  );
}

export function DescriptionField({ form, kind }) {
  const { t } = useTranslation();
  return (
    <IncidentField
      form={form}
      name="description"
      icon="reader-outline"
      placeholder={t(`incidents.placeholders.description.${kind}`)}
      multiline
    />
  );
}

export function PoliceFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <IncidentField form={form} name="policeRef" icon="barcode-outline" {...SERIAL_INPUT_PROPS} />
      <IncidentField form={form} name="policeStation" icon="business-outline" />
      <SectionHeading>{t('incidents.facts.contact')}</SectionHeading>
      <IncidentField
        form={form}
        name="ownerName"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
      />
      <IncidentField
        form={form}
        name="ownerPhone"
        icon="call-outline"
        autoComplete="tel"
        inputMode="tel"
      />
      <IncidentField
        form={form}
        name="ownerEmail"
        icon="mail-outline"
        autoComplete="email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <IncidentField
        form={form}
        name="ownerAddress"
        icon="home-outline"
        autoComplete="street-address"
      />
    </>
  );
}
