import { FIXTURE_BACKUP, pauseFileReads, pickBackup, pickLargeFile } from '../support/backupSteps';

const waitForDialog = (app, titleKey) => app.getByRole('dialog', app.t(titleKey)).waitFor();

async function openSummary(app) {
  await pickBackup(app, FIXTURE_BACKUP);
  await waitForDialog(app, 'backup.summary.title');
}

export const backupScenes = {
  async 'backup-prompt'(app) {
    // A baseline far from the store's commit count stands for many saves.
    await app.page.addInitScript(() =>
      localStorage.setItem('headbadge-sample/backupNudgeBaseline', '1000'),
    );
    await app.openSample();
    await app.getText(app.t('backup.prompt.title')).waitFor();
  },
  async 'backup-exported'(app) {
    await app.open();
    await app.openTab('Settings');
    await app.captureSharedFile(() => app.tapRow(app.t('backup.export.label')));
    await waitForDialog(app, 'backup.export.savedTitle');
  },
  async 'backup-progress'(app) {
    await app.open();
    await pauseFileReads(app);
    await pickBackup(app, FIXTURE_BACKUP);
    await waitForDialog(app, 'backup.steps.checking');
  },
  async 'backup-large'(app) {
    await app.open();
    await pickLargeFile(app);
    await waitForDialog(app, 'backup.largeTitle');
  },
  async 'backup-error'(app) {
    await app.open();
    await pickBackup(app, { ...FIXTURE_BACKUP, bikes: undefined });
    await waitForDialog(app, 'backup.import.failedTitle');
  },
  async 'backup-summary-empty'(app) {
    await app.open();
    await openSummary(app);
  },
  async 'backup-summary'(app) {
    await app.openSample();
    await openSummary(app);
  },
  async 'backup-replace'(app) {
    await app.openSample();
    await openSummary(app);
    await app.tapButton(app.t('backup.replace.label'));
    await waitForDialog(app, 'backup.replace.confirmTitle');
  },
};
