import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { Icon } from '../../../components/display/Icon';
import { SectionHeading } from '../../../components/display/SectionHeading';
import { NumberField } from '../../../components/fields/NumberField';
import { SERIAL_INPUT_PROPS, TextField } from '../../../components/fields/TextField';
import { shouldShowEbikeFields } from '../../../domain/bikes/bikeForm';
import { CustomFields } from './CustomFields';

/** Collapsed at first, so that adding a bike stays quick. It stays open, so no error can hide. */
export function FurtherFields({ control, getFieldProps }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasBattery = useWatch({ control, compute: shouldShowEbikeFields });

  if (!isExpanded) {
    return (
      <MenuGroup>
        <MenuRow
          icon="list-outline"
          label={t('bike.editor.furtherHeading')}
          description={t('bike.editor.furtherDescription')}
          accessory={<Icon name="chevron-down" size={18} />}
          onPress={() => setIsExpanded(true)}
        />
      </MenuGroup>
    );
  }

  return (
    <>
      <SectionHeading>{t('bike.editor.furtherHeading')}</SectionHeading>
      <TextField {...getFieldProps('frameSize')} icon="resize-outline" />
      <TextField {...getFieldProps('wheelSize')} icon="ellipse-outline" />
      <TextField
        {...getFieldProps('marks')}
        icon="eye-outline"
        placeholder={t('bike.editor.marksPlaceholder')}
        multiline
      />
      <TextField
        {...getFieldProps('registrationNumber')}
        {...SERIAL_INPUT_PROPS}
        icon="qr-code-outline"
      />
      <TextField {...getFieldProps('lock')} icon="lock-closed-outline" />
      <NumberField {...getFieldProps('keyCount')} icon="key-outline" />
      {hasBattery && (
        <NumberField
          {...getFieldProps('batteryCapacityWh')}
          icon="battery-half-outline"
          unit="Wh"
        />
      )}
      <CustomFields control={control} />
    </>
  );
}
