import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, useSyncExternalStore } from 'react';
import { z } from 'zod';
import { usePlatform } from '../context/PlatformContext';
import { useSettings } from '../context/SettingsContext';
import { useStore } from '../context/StoreContext';
import { getTimestamp, getToday } from '../domain/dates';
import { buildFileName } from '../domain/fileNames';
import { timestamp } from '../domain/schemas/fields';
import { exportBackup } from '../storage/backup/exportBackup';
import { importBackup } from '../storage/backup/importBackup';
import { inspectBackup } from '../storage/backup/inspectBackup';
import { planImport } from '../storage/backup/planImport';
import { FILE_URI_QUERY_KEY } from './attachments.service';
import { useDiscardIncidentDraft } from './incidentDrafts.service';
import { usePreference, useSavePreference, useSaveSettings } from './settings.service';
import { showSuccessToast } from './toast.service';

const LAST_BACKUP_KEY = 'lastBackupAt';
const PROMPT_BASELINE_KEY = 'backupNudgeBaseline';
const PROMPT_COMMIT_COUNT = 20;
const commitCountSchema = z.int();

/** Returns undefined while it loads, and null if no backup was ever saved. */
export const useLastBackupTime = () => usePreference(LAST_BACKUP_KEY, timestamp);

/** Returns a function that hides the prompt until enough further changes are saved. */
export function useResetBackupPrompt() {
  const store = useStore();
  const saveBaseline = useSavePreference(PROMPT_BASELINE_KEY);
  return () => saveBaseline.mutate(store.getCommitCount());
}

export function useIsBackupPromptDue() {
  const store = useStore();
  const commitCount = useSyncExternalStore(store.subscribe, store.getCommitCount);
  const baseline = usePreference(PROMPT_BASELINE_KEY, commitCountSchema);
  // The count restarts below the baseline when a damaged store is set aside.
  return baseline !== undefined && Math.abs(commitCount - (baseline ?? 0)) >= PROMPT_COMMIT_COUNT;
}

/**
 * `step` is `{ name, progress, cancel }` while `runStep(name, task)` awaits
 * `task(progressOptions)`. A cancelled step resolves to null.
 */
function useCancellableStep() {
  const [step, setStep] = useState(null);

  async function runStep(name, task) {
    const controller = new AbortController();
    const onProgress = (progress) => setStep({ name, progress, cancel: () => controller.abort() });
    onProgress(0);
    try {
      return await task({ onProgress, signal: controller.signal });
    } catch (error) {
      if (controller.signal.aborted) return null;
      throw error;
    } finally {
      setStep(null);
    }
  }

  return { step, runStep };
}

/**
 * `confirmSharing({ byteCount, missingFileCount })` resolves to false to discard the backup.
 * `confirmSaved()` asks the user, because a cancelled share sheet resolves like a completed one.
 */
export function useExportBackup({ confirmSharing, confirmSaved }) {
  const { files, sharing } = usePlatform();
  const store = useStore();
  const settings = useSettings();
  const saveLastBackupTime = useSavePreference(LAST_BACKUP_KEY);
  const resetPrompt = useResetBackupPrompt();
  const { step, runStep } = useCancellableStep();

  async function exportAndShare() {
    const fileName = buildFileName(['Headbadge Backup', getToday()], 'json');
    const result = await runStep('exporting', (progressOptions) =>
      exportBackup({ store, files }, { settings, fileName }, progressOptions),
    );
    if (!result) return;

    const { uri, missingFileCount } = result;
    if (await confirmSharing({ byteCount: await files.getSize(uri), missingFileCount })) {
      await sharing.shareFile({ uri, fileName, mimeType: 'application/json' });
      if (!(await confirmSaved())) return;
      saveLastBackupTime.mutate(getTimestamp());
      resetPrompt();
    } else {
      await files.removeTemporaryFile(uri);
    }
  }

  return { ...useMutation({ mutationFn: exportAndShare }), step };
}

/**
 * Picks, checks and imports a backup. `confirmSize(byteCount)` resolves to false to stop, and
 * `requestMode({ backup, plans })` resolves to 'replace', 'merge', or null to stop.
 */
export function useImportBackup({ confirmSize, requestMode }) {
  const { files, pickers } = usePlatform();
  const store = useStore();
  const queryClient = useQueryClient();
  const discardDraft = useDiscardIncidentDraft();
  const { cloudOcrEnabled } = useSettings();
  const saveSettings = useSaveSettings();
  const resetPrompt = useResetBackupPrompt();
  const { step, runStep } = useCancellableStep();

  async function checkFile(uri, progressOptions) {
    const backup = await inspectBackup(files, uri, progressOptions);
    return { backup, plans: await planImport(store, backup) };
  }

  async function applyBackup(backup, mode, progressOptions) {
    // The import can bring back a deleted file, whose cached uri and thumbnail are gone.
    queryClient.removeQueries({ queryKey: FILE_URI_QUERY_KEY, type: 'inactive' });
    const previousBikes = await store.getAll('bikes');
    await importBackup({ store, files }, backup, mode, progressOptions);
    if (mode === 'replace') {
      // Consent to cloud scans is given on this device, never by a file.
      saveSettings.mutate({ ...backup.settings, cloudOcrEnabled });
      for (const bike of previousBikes) discardDraft.mutate(bike.id);
      resetPrompt();
    }
    showSuccessToast('backup.import.done');
  }

  async function importFile(uri) {
    if (!(await confirmSize(await files.getSize(uri)))) return;
    const preview = await runStep('checking', (options) => checkFile(uri, options));
    const mode = preview && (await requestMode(preview));
    if (mode) await runStep('importing', (options) => applyBackup(preview.backup, mode, options));
  }

  async function pickAndImport() {
    const [pickedFile] = await pickers.pickFiles({ allowsMultiple: false });
    if (!pickedFile) return;
    await importFile(pickedFile.uri).finally(() => files.removeTemporaryFile(pickedFile.uri));
  }

  return { ...useMutation({ mutationFn: pickAndImport, meta: { showsErrorInline: true } }), step };
}
