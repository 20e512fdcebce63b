import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { getToday } from '../../../domain/dates';
import { renameFields } from '../../../domain/review/reviewItems';
import { InvoiceImport } from '../../scan/InvoiceImport';

const SERVICE_FIELDS_BY_SCAN_FIELD = { amount: 'cost', vendor: 'workshop' };

/** The two ways to give an entry its document: scan a new invoice, or link a stored one. */
export function DocumentSources({ editor, bikeId, hasDocuments, invoice, onInvoiceChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, cost, currency, workshop } = useParsedValues(editor, [
    'date',
    'cost',
    'currency',
    'workshop',
  ]);

  return (
    <>
      <InvoiceImport
        label={t('history.invoice.label')}
        description={t('history.invoice.description')}
        bikeId={bikeId}
        invoice={invoice}
        onInvoiceChange={onInvoiceChange}
        currentValues={{ date, amount: cost, currency, vendor: workshop }}
        labels={{ amount: t('history.fields.cost'), vendor: t('history.fields.workshop') }}
        onApply={(selected) =>
          editor.setValues(renameFields(selected, SERVICE_FIELDS_BY_SCAN_FIELD))
        }
      />
      {hasDocuments && invoice === null && (
        <MenuGroup>
          <MenuRow
            icon="attach"
            label={t('history.document.link')}
            onPress={() =>
              navigation.navigate('LinkDocument', { bikeId, date: date ?? getToday() })
            }
          />
        </MenuGroup>
      )}
    </>
  );
}
