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
import { useDeleteService, useSaveService, useService } from '../../../services/history.service';
import { ServiceFields } from './ServiceFields';

function ServiceEditor({ title, bike, service }) {
  const { t } = useTranslation();
  const { currency } = useSettings();
  const saveService = useSaveService();
  const deleteService = useDeleteService();
  const editor = useEditor({
    record: service
      ? { ...service, currency: getServiceCurrency(service, bike) }
      : { type: 'inspection', date: getToday(), currency },
    defineRules: defineServiceRules,
    saveValues: (values) =>
      saveService.mutateAsync({ bikeId: bike.id, serviceId: service?.id, values }),
  });

  return (
    <EditorScreen editor={editor} title={title}>
      <ServiceFields editor={editor} bikeId={bike.id} serviceId={service?.id} />
      {service && (
        <MenuGroup>
          <DeleteRow
            label={t('history.delete.label')}
            title={t('history.delete.title')}
            message={t('history.delete.message')}
            onDelete={() => editor.closeAfter(deleteService.mutateAsync(service))}
          />
        </MenuGroup>
      )}
    </EditorScreen>
  );
}

/** Params: `bikeId`, and `serviceId` to edit an entry. */
export function ServiceEditorScreen({ route }) {
  const { t } = useTranslation();
  const { bikeId, serviceId } = route.params;
  const bike = useBike(bikeId);
  const service = useService(serviceId);
  const title = t(serviceId ? 'history.editor.editTitle' : 'history.editor.newTitle');
  if (!bike || (serviceId && !service)) return <LoadingScreen title={title} />;
  return <ServiceEditor title={title} bike={bike} service={service} />;
}
