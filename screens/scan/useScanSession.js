import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/overlays/DialogProvider';
import { Unavailable } from '../../context/interfaces/OcrEngine';
import { getErrorMessage } from '../../domain/errors';
import { getScannedText } from '../../domain/review/reviewItems';
import { useScanner } from '../../services/scan.service';

const IDLE = { status: 'idle' };

function toFailedState(error, source) {
  const problem =
    error instanceof Unavailable
      ? { messageKey: `scan.unavailable.${source}` }
      : getErrorMessage(error);
  return { status: 'failed', problem };
}

/** Resolves to the one page that the user agrees to send to `host`, or to null. */
function useCloudConfirmation(host) {
  const { t } = useTranslation();
  const { requestChoice } = useDialog();
  return (pages) =>
    requestChoice({
      icon: 'cloud-upload-outline',
      title: t('scan.cloudConfirmation.title'),
      message: t('scan.cloudConfirmation.message', { host }),
      choices:
        pages.length === 1
          ? [{ value: pages[0], label: t('scan.cloudConfirmation.sendImage') }]
          : pages.map((page, index) => ({
              value: page,
              variant: 'outlined',
              label: t('scan.cloudConfirmation.sendPage', { pageNumber: index + 1 }),
            })),
    });
}

/**
 * Runs one scan at a time. `state.status` is 'idle', 'scanning', 'done' or 'failed'; ScanOutcome
 * shows it. `onTextRead(text, attachments)` receives the text of a scan that covered all pages.
 */
export function useScanSession({ onTextRead } = {}) {
  const scanner = useScanner();
  const confirmCloudPage = useCloudConfirmation(scanner.cloudHost);
  const [state, setState] = useState(IDLE);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function reset() {
    abortControllerRef.current?.abort();
    setState(IDLE);
  }

  // Resolves to the scanned text, or to '' if the scan fails or is cancelled.
  async function runScan(source, scan) {
    reset();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (progress) =>
      !signal.aborted && setState({ status: 'scanning', source, progress });
    onProgress(0);
    const finalState = await scan({ signal, onProgress }).then(
      (suggestions) => ({ status: 'done', source, suggestions }),
      (error) => toFailedState(error, source),
    );
    if (signal.aborted) return '';
    setState(finalState);
    return getScannedText(finalState.suggestions ?? []);
  }

  async function scanOnDevice(attachments) {
    const text = await runScan('device', (options) => scanner.scanOnDevice(attachments, options));
    if (text) onTextRead?.(text, attachments);
  }

  async function scanInCloud(attachments) {
    try {
      const pages = await scanner.listPages(attachments);
      const page = await confirmCloudPage(pages);
      if (!page) return;
      const text = await runScan('cloud', (options) => scanner.scanPageInCloud(page, options));
      if (text && pages.length === 1) onTextRead?.(text, attachments);
    } catch (error) {
      setState(toFailedState(error, 'cloud'));
    }
  }

  return { state, cloudHost: scanner.cloudHost, scanOnDevice, scanInCloud, reset };
}
