import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';

const EXPORTS = [
  {
    key: 'full',
    icon: 'folder-open-outline',
    routeName: 'ExportPreview',
    params: { kind: 'full' },
  },
  {
    key: 'transfer',
    icon: 'swap-horizontal-outline',
    routeName: 'ExportPreview',
    params: { kind: 'transfer' },
  },
  {
    key: 'timeline',
    icon: 'git-commit-outline',
    routeName: 'ExportPreview',
    params: { kind: 'timeline' },
  },
  { key: 'assistant', icon: 'alert-circle-outline', routeName: 'IncidentAssistant' },
];

export function ExportMenu({ onOpen }) {
  const { t } = useTranslation();
  return (
    <MenuGroup>
      {EXPORTS.map(({ key, icon, routeName, params }) => (
        <MenuRow
          key={key}
          icon={icon}
          label={t(`bike.exports.${key}.label`)}
          description={t(`bike.exports.${key}.description`)}
          onPress={() => onOpen(routeName, params)}
        />
      ))}
    </MenuGroup>
  );
}
