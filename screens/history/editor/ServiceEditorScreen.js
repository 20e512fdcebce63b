import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../../components/controls/DeleteRow';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { EditorScreen } from '../../../components/editor/EditorScreen';
import { useEditor } from '../../../components/editor/useEditor';
import { LoadingScreen } from '../../../components/layout/LoadingScreen';
import { useSettings } from '../../../context/SettingsContext';
import { getToday } from '../../../domain/dates';
import { defineServiceRules } from '../../../domain/history/historyForms';
import { getServiceCurrency } from '../../../domain/history/serviceCosts';
import { useBike } from '../../../services/bikes.service';
import { useBikeDocuments } from '../../../services/documents.service';
import { useDeleteService, useSaveService, useService } from '../../../services/history.service';
import { useReminderCompletionOffer } from '../../reminders/useReminderCompletionOffer';
import { DocumentSources } from './DocumentSources';
import { LinkedDocument } from './LinkedDocument';
import { ServiceFields } from './ServiceFields';

function ServiceEditor({ title, bike, service, linkedDocument, hasDocuments, navigation }) {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const saveService = useSaveService();
  const deleteService = useDeleteService();
  const offerCompletion = useReminderCompletionOffer();
  const [invoice, setInvoice] = useState(null);
  const documentId = linkedDocument?.id ?? null;

  function saveValues(values) {
    const invoiceTitle = t('history.invoice.title', {
      type: t(`common.serviceTypes.${values.type}`),
    });
    return saveService.mutateAsync({
      bikeId: bike.id,
      serviceId: service?.id,
      values: { ...values, documentId },
      invoice: invoice && { ...invoice, title: invoiceTitle },
    });
  }

  function closeEditor(savedService) {
    navigation.goBack();
    if (!service) offerCompletion(savedService);
  }

  const editor = useEditor({
    record: service
      ? { ...service, currency: getServiceCurrency(service, bike) }
      : { type: 'inspection', date: getToday(), currency },
    defineRules: defineServiceRules,
    hasOtherChanges: invoice !== null || documentId !== (service?.documentId ?? null),
    saveValues,
    onSaved: closeEditor,
  });

  const documentSection = linkedDocument ? (
    <LinkedDocument editor={editor} bike={bike} document={linkedDocument} />
  ) : (
    <DocumentSources
      editor={editor}
      bikeId={bike.id}
      hasDocuments={hasDocuments}
      invoice={invoice}
      onInvoiceChange={setInvoice}
    />
  );

  // A new entry starts with its document, which can fill in the fields.
  return (
    <EditorScreen editor={editor} title={title}>
      {!service && documentSection}
      <ServiceFields editor={editor} bikeId={bike.id} serviceId={service?.id} />
      {service && (
        <>
          {documentSection}
          <MenuGroup>
            <DeleteRow
              label={t('history.delete.label')}
              title={t('history.delete.title')}
              message={t('history.delete.message')}
              onDelete={() => editor.closeAfter(deleteService.mutateAsync(service))}
            />
          </MenuGroup>
        </>
      )}
    </EditorScreen>
  );
}

/** Params: `bikeId`, `serviceId` to edit an entry, and `documentId` for a link not yet saved. */
export function ServiceEditorScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { bikeId, serviceId } = route.params;
  const bike = useBike(bikeId);
  const service = useService(serviceId);
  const documents = useBikeDocuments(bikeId);
  const title = t(serviceId ? 'history.editor.editTitle' : 'history.editor.newTitle');
  if (!bike || !documents || (serviceId && !service)) return <LoadingScreen title={title} />;

  const { documentId = service?.documentId } = route.params;
  return (
    <ServiceEditor
      title={title}
      bike={bike}
      service={service}
      // Looked up on each render, since the document's own editor can delete or move it meanwhile.
      linkedDocument={documents.find((document) => document.id === documentId)}
      hasDocuments={documents.length > 0}
      navigation={navigation}
    />
  );
}
