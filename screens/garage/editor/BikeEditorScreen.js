import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../../components/controls/DeleteRow';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditor } from '../../../components/editor/useEditor';
import { useParsedValues } from '../../../components/editor/useRecordForm';
import { LoadingScreen } from '../../../components/layout/LoadingScreen';
import { useSettings } from '../../../context/SettingsContext';
import { clearUnusedSaleCurrency, defineBikeRules, NEW_BIKE } from '../../../domain/bikes/bikeForm';
import { HINTED_FIELDS } from '../../../domain/bikes/bikeHints';
import { getSaleCurrency } from '../../../domain/bikes/getSaleCurrency';
import { useBike, useDeleteBike, useSaveBike } from '../../../services/bikes.service';
import { useBikeHints } from '../useBikeHints';
import { EbikeFields, IdentityFields, PurchaseFields, StatusFields } from './BikeFieldGroups';
import { FurtherFields } from './FurtherFields';
import { StartFromInvoice } from './StartFromInvoice';

function BikeEditor({ bike, focusField, initialValues, navigation }) {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const saveBike = useSaveBike();
  const deleteBike = useDeleteBike();
  const [invoice, setInvoice] = useState(null);
  const record = { ...NEW_BIKE, currency, ...bike, ...initialValues };
  const editor = useEditor({
    record: { ...record, saleCurrency: getSaleCurrency(record) },
    defineRules: defineBikeRules,
    hasOtherChanges: invoice !== null || initialValues !== undefined,
    saveValues: (values) =>
      saveBike.mutateAsync({
        bikeId: bike?.id,
        values: clearUnusedSaleCurrency(values),
        invoice: invoice && { ...invoice, title: t('bike.invoice.documentTitle') },
      }),
    onSaved: bike ? undefined : ({ id }) => navigation.replace('BikeDetail', { bikeId: id }),
  });
  const { control } = editor;
  const hints = useBikeHints(bike?.id, useParsedValues(editor, HINTED_FIELDS));

  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`bike.fields.${name}`),
    hint: hints[name],
    autoFocus: name === focusField,
  });
  const groupProps = { control, getFieldProps };

  return (
    <EditorScreen
      editor={editor}
      title={t(bike ? 'bike.editor.editTitle' : 'bike.editor.newTitle')}
    >
      {!bike && <StartFromInvoice editor={editor} invoice={invoice} onInvoiceChange={setInvoice} />}
      <IdentityFields {...groupProps} bikeId={bike?.id} />
      <EbikeFields {...groupProps} />
      <PurchaseFields {...groupProps} />
      <FurtherFields {...groupProps} />
      {bike && (
        <>
          <StatusFields {...groupProps} />
          <MenuGroup>
            <DeleteRow
              label={t('bike.delete.label')}
              title={t('bike.delete.title', { name: bike.name })}
              message={t('bike.delete.message')}
              onDelete={() =>
                editor.closeAfter(deleteBike.mutateAsync(bike.id), () => navigation.popToTop())
              }
            />
          </MenuGroup>
        </>
      )}
    </EditorScreen>
  );
}

/** Params: `bikeId` to edit a bike, `focusField`, and `initialValues` to propose changes. */
export function BikeEditorScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId, focusField, initialValues } = route.params ?? {};
  const bike = useBike(bikeId);
  if (bikeId && !bike) return <LoadingScreen title={t('bike.editor.editTitle')} />;
  return (
    <BikeEditor
      bike={bike}
      focusField={focusField}
      initialValues={initialValues}
      navigation={navigation}
    />
  );
}
