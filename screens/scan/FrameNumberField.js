import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAttachmentPicker } from '../../components/attachments/useAttachmentPicker';
import { Button } from '../../components/controls/Button';
import { IconButton } from '../../components/controls/IconButton';
import { PermissionNotice } from '../../components/display/PermissionNotice';
import { SERIAL_INPUT_PROPS, TextField } from '../../components/fields/TextField';
import { findStampedFrameNumbers } from '../../domain/receipt/stampedFrameNumber';
import { ScanOutcome } from './ScanOutcome';
import { useScanSession } from './useScanSession';

/** A TextField with a camera button that reads the number off the frame. */
export function FrameNumberField({ bikeId, ...fieldProps }) {
  const { t } = useTranslation();
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  const picker = useAttachmentPicker({ purpose: 'photo', bikeId });
  const session = useScanSession();
  const [photos, setPhotos] = useState([]);
  const offersCloudScan = session.cloudHost !== null && session.state.status !== 'idle';

  async function scanWithCamera() {
    const newPhotos = await picker.pickFrom('camera');
    if (newPhotos.length === 0) return;
    setPhotos(newPhotos);
    session.scanOnDevice(newPhotos);
  }

  const cameraButton = (
    <IconButton
      icon="camera-outline"
      variant="accent"
      label={t('scan.frameNumberCamera')}
      isDisabled={picker.isBusy}
      onPress={scanWithCamera}
    />
  );
  return (
    <>
      <TextField
        {...SERIAL_INPUT_PROPS}
        icon="barcode-outline"
        accessory={cameraButton}
        {...fieldProps}
      />
      <PermissionNotice error={picker.error} />
      <ScanOutcome
        session={session}
        currentValues={{ frameNumber: field.value.trim() || null }}
        findMoreSuggestions={findStampedFrameNumbers}
        onApply={({ frameNumber }) => field.onChange(frameNumber)}
      />
      {offersCloudScan && (
        <Button
          isCompact
          variant="outlined"
          label={t('scan.cloudScan')}
          onPress={() => session.scanInCloud(photos)}
        />
      )}
    </>
  );
}
