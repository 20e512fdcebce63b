import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../../components/controls/DeleteRow';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { Notice } from '../../../components/display/Notice';
import { SectionHeading } from '../../../components/display/SectionHeading';
import { SERVICE_TYPE_ICONS } from '../../../constants/icons';
import { useFormatters } from '../../../context/SettingsContext';
import { joinParts } from '../../../domain/text';
import { useLinkedServices } from '../../../services/documents.service';
import { openEditor } from '../../navigation/openEditor';

function LinkedServices({ services }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <>
      <SectionHeading>{t('documents.services.heading')}</SectionHeading>
      <MenuGroup>
        {services.map(({ id, bikeId, type, date, workshop }) => (
          <MenuRow
            key={id}
            icon={SERVICE_TYPE_ICONS[type]}
            label={t(`common.serviceTypes.${type}`)}
            description={joinParts([formatDate(date), workshop])}
            onPress={() => openEditor(navigation, 'ServiceEditor', { bikeId, serviceId: id })}
          />
        ))}
      </MenuGroup>
    </>
  );
}

/** What only a saved document has: its service links, what moving it clears, and deletion. */
export function SavedDocumentSections({ document, isMoving, onDelete }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const services = useLinkedServices(document);
  if (!services) return null;

  const isLinked = services.length > 0;
  const describeService = ({ type, date }) =>
    `${t(`common.serviceTypes.${type}`)} (${formatDate(date)})`;
  const links = { count: services.length, entries: services.map(describeService).join(', ') };
  const deleteMessage = joinParts(
    [isLinked && t('documents.services.unlinkedByDelete', links), t('documents.delete.message')],
    '\n\n',
  );

  return (
    <>
      {isLinked && isMoving && (
        <Notice tone="accent" message={t('documents.services.unlinkedByMove', links)} />
      )}
      {isLinked && !isMoving && <LinkedServices services={services} />}
      <MenuGroup>
        <DeleteRow
          label={t('documents.delete.label')}
          title={t('documents.delete.title', { title: document.title })}
          message={deleteMessage}
          onDelete={onDelete}
        />
      </MenuGroup>
    </>
  );
}
