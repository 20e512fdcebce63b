import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';

export function ScanButtons({ session, pages, variant = 'primary' }) {
  const { t } = useTranslation();
  const isDisabled = pages.length === 0;
  return (
    <>
      <Button
        isCompact
        variant={variant}
        label={t('scan.scanText')}
        isDisabled={isDisabled}
        onPress={() => session.scanOnDevice(pages)}
      />
      {session.cloudHost !== null && (
        <Button
          isCompact
          variant="outlined"
          label={t('scan.cloudScan')}
          isDisabled={isDisabled}
          onPress={() => session.scanInCloud(pages)}
        />
      )}
    </>
  );
}
