import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { Sheet } from '../../components/overlays/Sheet';

/** A row that counts the report's optional contents and opens their switches. */
export function ReportOptions({ kind, optionList, options, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const title = t('exports.options.title');
  const includedCount = optionList.filter(({ key }) => options[key]).length;

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="options-outline"
          label={title}
          value={t('exports.options.count', { includedCount, total: optionList.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      </MenuGroup>
      {isSheetOpen && (
        <Sheet
          title={title}
          subtitle={t(`exports.options.subtitles.${kind}`)}
          onDismiss={closeSheet}
        >
          <MenuGroup>
            {optionList.map(({ key, label, description }) => (
              <SwitchRow
                key={key}
                label={label}
                description={description}
                value={options[key]}
                onChange={(isOn) => onChange({ ...options, [key]: isOn })}
              />
            ))}
          </MenuGroup>
          <Button label={t('exports.options.done')} onPress={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
