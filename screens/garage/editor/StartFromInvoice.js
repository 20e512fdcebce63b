import { useTranslation } from 'react-i18next';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { findBrands } from '../../../domain/review/findBrands';
import { renameFields } from '../../../domain/review/reviewItems';
import { InvoiceImport } from '../../scan/InvoiceImport';

const BIKE_FIELDS_BY_SCAN_FIELD = {
  date: 'purchaseDate',
  amount: 'purchasePrice',
  vendor: 'seller',
};
const FILLABLE_FIELDS = [
  'purchaseDate',
  'purchasePrice',
  'seller',
  'currency',
  'frameNumber',
  'brand',
];

export function StartFromInvoice({ editor, invoice, onInvoiceChange }) {
  const { t } = useTranslation();
  const { purchaseDate, purchasePrice, seller, ...sharedValues } = useParsedValues(
    editor,
    FILLABLE_FIELDS,
  );
  return (
    <InvoiceImport
      label={t('bike.invoice.label')}
      description={t('bike.invoice.description')}
      invoice={invoice}
      onInvoiceChange={onInvoiceChange}
      currentValues={{ date: purchaseDate, amount: purchasePrice, vendor: seller, ...sharedValues }}
      labels={{
        date: t('bike.fields.purchaseDate'),
        amount: t('bike.fields.purchasePrice'),
        vendor: t('bike.fields.seller'),
      }}
      findMoreSuggestions={findBrands}
      onApply={(selected) => editor.setValues(renameFields(selected, BIKE_FIELDS_BY_SCAN_FIELD))}
    />
  );
}
