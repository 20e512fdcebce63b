import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/controls/Button';
import { Text } from '../../../components/display/Text';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { getValuesFromDocument } from '../../../domain/history/historyForms';
import { isSameAsCurrent } from '../../../domain/review/reviewItems';
import { DocumentRow } from '../../documents/DocumentRow';
import { openEditor } from '../../navigation/openEditor';

export function LinkedDocument({ editor, bike, document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentValues = useParsedValues(editor, ['date', 'cost', 'currency', 'workshop']);
  const values = getValuesFromDocument(document, bike);

  const copyButton = {
    label: t('history.document.copyValues'),
    variant: 'outlined',
    onPress: () => editor.setValues(values),
  };
  const unlinkButton = {
    label: t('history.document.unlink'),
    variant: 'outlined',
    onPress: () => navigation.setParams({ documentId: null }),
  };
  return (
    <>
      <Text variant="secondary">{t('history.fields.documentId')}</Text>
      <DocumentRow
        document={document}
        onPress={() => openEditor(navigation, 'DocumentEditor', { documentId: document.id })}
      />
      <ButtonRow
        buttons={
          isSameAsCurrent({ values }, currentValues) ? [unlinkButton] : [copyButton, unlinkButton]
        }
      />
    </>
  );
}
