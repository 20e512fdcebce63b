// Each group takes `getFieldProps(name)`, which supplies a field's control and label.
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { SectionHeading } from '../../../components/display/SectionHeading';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { DateField } from '../../../components/fields/DateField';
import { DistanceField, NumberField } from '../../../components/fields/NumberField';
import { SelectField } from '../../../components/fields/SelectField';
import { SwitchField } from '../../../components/fields/SwitchField';
import { TextField } from '../../../components/fields/TextField';
import { SERVICE_TYPE_ICONS } from '../../../constants/icons';
import { useFormatters } from '../../../context/SettingsContext';
import { isRepeating } from '../../../domain/reminders/repeats';
import { SERVICE_TYPES } from '../../../domain/schemas/serviceEntry';

export function SubjectFields({ getFieldProps, bikes }) {
  const { t } = useTranslation();
  const serviceTypeOptions = [
    { value: null, label: t('reminders.editor.noServiceType'), icon: 'remove-outline' },
    ...SERVICE_TYPES.map((type) => ({
      value: type,
      label: t(`common.serviceTypes.${type}`),
      icon: SERVICE_TYPE_ICONS[type],
    })),
  ];
  return (
    <>
      <TextField
        {...getFieldProps('title')}
        icon="text-outline"
        placeholder={t('reminders.editor.titlePlaceholder')}
      />
      {bikes.length > 1 && (
        <SelectField
          {...getFieldProps('bikeId')}
          icon="bicycle-outline"
          options={bikes.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <SelectField
        {...getFieldProps('serviceType')}
        icon="construct-outline"
        options={serviceTypeOptions}
      />
    </>
  );
}

export function DueFields({ getFieldProps, bike }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const odometerText =
    bike.odometerKm === null
      ? t('reminders.editor.noOdometer')
      : t('reminders.editor.currentOdometer', { distance: formatDistance(bike.odometerKm) });
  return (
    <>
      <SectionHeading>{t('reminders.editor.dueHeading')}</SectionHeading>
      <DateField {...getFieldProps('dueDate')} />
      <DistanceField {...getFieldProps('dueKm')} deps={['dueDate']} helpText={odometerText} />
    </>
  );
}

export function RepeatFields({ getFieldProps, editor }) {
  const { t } = useTranslation();
  const intervals = useParsedValues(editor, ['repeatMonths', 'repeatKm']);
  return (
    <>
      <SectionHeading>{t('reminders.editor.repeatHeading')}</SectionHeading>
      <NumberField
        {...getFieldProps('repeatMonths')}
        deps={['dueDate']}
        icon="repeat-outline"
        unit={t('reminders.editor.months')}
      />
      <DistanceField {...getFieldProps('repeatKm')} deps={['dueKm']} icon="repeat-outline" />
      {isRepeating(intervals) && (
        <MenuGroup>
          <SwitchField
            {...getFieldProps('repeatsFromCompletion')}
            icon="checkmark-done-outline"
            description={t('reminders.editor.fromCompletionHelp')}
          />
        </MenuGroup>
      )}
    </>
  );
}
