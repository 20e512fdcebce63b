import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../../components/controls/MenuGroup';
import { MenuRow } from '../../../components/controls/MenuRow';
import { DataRow } from '../../../components/display/DataRow';
import { Notice } from '../../../components/display/Notice';
import { useBikeHints } from '../../garage/useBikeHints';

/** A scanned `frameNumber` that saving the document will write to `bike`. */
export function PendingFrameNumber({ bike, frameNumber, onDiscard }) {
  const { t } = useTranslation();
  const hints = useBikeHints(bike.id, { ...bike, frameNumber });
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="barcode-outline"
          label={t('documents.frameNumber.title', { bikeName: bike.name })}
        />
        <DataRow
          label={t('documents.frameNumber.current')}
          value={bike.frameNumber || t('documents.frameNumber.none')}
        />
        <DataRow label={t('documents.frameNumber.pending')} value={frameNumber} />
        <MenuRow
          icon="arrow-undo-outline"
          label={t('documents.frameNumber.discard')}
          accessory={null}
          onPress={onDiscard}
        />
      </MenuGroup>
      {Boolean(hints.frameNumber) && <Notice tone="accent" message={hints.frameNumber} />}
    </>
  );
}
