import { useTranslation } from 'react-i18next';
import { AutocompleteField } from '../../../components/fields/AutocompleteField';
import { DateField } from '../../../components/fields/DateField';
import { MoneyField } from '../../../components/fields/MoneyField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { DOCUMENT_CATEGORY_ICONS } from '../../../constants/icons';
import { listVendors } from '../../../domain/documents/documentList';
import { DOCUMENT_CATEGORIES } from '../../../domain/schemas/document';
import { useToday } from '../../../services/clock.service';
import { useDocuments } from '../../../services/documents.service';
import { listBikeOptions } from '../listBikeOptions';

/** `values` holds the parsed date and amount. */
export function DocumentFields({ control, values, bikes, defaultTitle }) {
  const { t } = useTranslation();
  const today = useToday();
  const documents = useDocuments();
  const getFieldProps = (name) => ({ control, name, label: t(`documents.fields.${name}`) });
  const categoryOptions = DOCUMENT_CATEGORIES.map((category) => ({
    value: category,
    label: t(`common.documentCategories.${category}`),
    icon: DOCUMENT_CATEGORY_ICONS[category],
  }));

  return (
    <>
      <SelectField
        {...getFieldProps('category')}
        icon="file-tray-outline"
        options={categoryOptions}
      />
      <TextField {...getFieldProps('title')} icon="text-outline" placeholder={defaultTitle} />
      <DateField
        {...getFieldProps('date')}
        hint={values.date !== null && values.date > today && t('documents.hints.futureDate')}
      />
      <MoneyField
        {...getFieldProps('amount')}
        hint={values.amount < 0 && t('documents.hints.negativeAmount')}
      />
      <AutocompleteField
        {...getFieldProps('vendor')}
        icon="storefront-outline"
        candidates={listVendors(documents)}
      />
      <TextField {...getFieldProps('notes')} icon="create-outline" multiline />
      <SelectField
        control={control}
        name="bikeId"
        label={t('common.bike')}
        icon="bicycle-outline"
        options={listBikeOptions(bikes)}
      />
    </>
  );
}
