import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { Text } from '../../components/display/Text';
import { ListScreen } from '../../components/layout/ListScreen';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { Sheet } from '../../components/overlays/Sheet';
import { useLicenses } from '../../services/licenses.service';

// Licence files are hard-wrapped for a terminal, which reads raggedly on a phone.
const unwrapLines = (text) => text.replace(/(\S) *\r?\n *(?=\S)/g, '$1 ');

export function LicensesScreen() {
  const { t } = useTranslation();
  const licenses = useLicenses();
  const [openEntry, setOpenEntry] = useState(null);
  const title = t('settings.about.licenses');
  if (!licenses) return <LoadingScreen title={title} />;

  const renderEntry = (entry) => (
    <MenuGroup variant="plain">
      <MenuRow
        label={entry.name}
        value={entry.license}
        onPress={entry.text ? () => setOpenEntry(entry) : undefined}
      />
    </MenuGroup>
  );
  return (
    <>
      <ListScreen
        title={title}
        items={licenses}
        getItemKey={(entry) => entry.name}
        renderItem={renderEntry}
      />
      {openEntry && (
        <Sheet
          title={openEntry.name}
          subtitle={openEntry.license}
          onDismiss={() => setOpenEntry(null)}
        >
          <Text variant="secondary">{unwrapLines(openEntry.text)}</Text>
        </Sheet>
      )}
    </>
  );
}
