import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '../../components/attachments/Thumbnail';
import { useAttachmentPicker } from '../../components/attachments/useAttachmentPicker';
import { IconButton } from '../../components/controls/IconButton';
import { MenuGroup } from '../../components/controls/MenuGroup';
import { MenuRow } from '../../components/controls/MenuRow';
import { Card } from '../../components/display/Card';
import { PermissionNotice } from '../../components/display/PermissionNotice';
import { Text } from '../../components/display/Text';
import { radii, spacing } from '../../constants/theme';
import { ScanButtons } from './ScanButtons';
import { ScanOutcome } from './ScanOutcome';
import { useScanSession } from './useScanSession';

/**
 * Picks an invoice, scans it and shows it as attached. `invoice` is null or `{ pages, ocrText }`;
 * its temporary files last while this is mounted. The remaining props are those of ScanOutcome.
 */
export function InvoiceImport({
  label,
  description,
  bikeId,
  invoice,
  onInvoiceChange,
  ...outcomeProps
}) {
  const { t } = useTranslation();
  const picker = useAttachmentPicker({ purpose: 'paper', bikeId });
  const session = useScanSession({
    onTextRead: (ocrText, pages) => onInvoiceChange({ pages, ocrText }),
  });

  async function pickInvoice() {
    const pages = await picker.requestAttachments({ title: label, allowsMultiple: true });
    if (pages.length === 0) return;
    onInvoiceChange({ pages });
    session.scanOnDevice(pages);
  }

  function removeInvoice() {
    session.reset();
    onInvoiceChange(null);
  }

  return (
    <>
      {invoice ? (
        <Card variant="navy">
          <View style={styles.attachment}>
            <Thumbnail attachment={invoice.pages[0]} style={styles.thumbnail} />
            <View style={styles.texts}>
              <Text variant="bodyStrong">{t('scan.invoice.attached')}</Text>
              <Text variant="secondary">{t('scan.invoice.savedAsDocument')}</Text>
            </View>
            <IconButton icon="close" label={t('scan.invoice.remove')} onPress={removeInvoice} />
          </View>
          <ScanButtons session={session} pages={invoice.pages} variant="outlined" />
        </Card>
      ) : (
        <MenuGroup>
          <MenuRow
            icon="scan-outline"
            label={label}
            description={description}
            isDisabled={picker.isBusy}
            onPress={pickInvoice}
          />
        </MenuGroup>
      )}
      <PermissionNotice error={picker.error} />
      <ScanOutcome session={session} {...outcomeProps} />
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 48, height: 64, borderRadius: radii.control },
  texts: { flex: 1, gap: spacing.xs },
});
