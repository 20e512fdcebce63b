import { addDays, getToday } from '../../../domain/dates';
import {
  addReminder,
  fillNewReminder,
  saveSampleChainService,
  stubNotificationApi,
} from '../support/reminderSteps';
import { openEmptySection, openSampleBike, openSampleSection, openSampleTab } from './openers';

const buildInspection = (app) => ({
  title: app.t('common.serviceTypes.inspection'),
  dueDate: addDays(getToday(), 45),
  dueKm: '3000',
  repeatMonths: '12',
  repeatKm: '3000',
});

const openSampleHub = (app) => openSampleTab(app, 'RemindersHub');

async function openSampleReminder(app) {
  await openSampleHub(app);
  await app.tapRow(app.t('common.serviceTypes.inspection'));
}

async function refuseNotifications(app) {
  await stubNotificationApi(app.page, 'denied');
  await openEmptySection(app, 'Reminders');
  await addReminder(app, buildInspection(app));
  await app.getButton(app.t('common.openSettings')).waitFor();
}

export const reminderScenes = {
  async 'reminders-hub-empty'(app) {
    await app.open();
    await app.openTab('RemindersHub');
  },
  'reminders-hub': openSampleHub,
  'reminders-empty': (app) => openEmptySection(app, 'Reminders'),
  reminders: (app) => openSampleSection(app, 'Reminders'),
  async 'reminders-paused'(app) {
    await openSampleBike(app);
    await app.tapButton(app.t('bike.editor.editTitle'));
    await app.selectOption(app.t('common.bikeStatuses.sold'));
    await app.tapSave();
    await app.openSection('Reminders');
  },
  'reminders-denied': refuseNotifications,
  async 'reminders-denied-settings'(app) {
    await refuseNotifications(app);
    await app.restart();
    await app.openTab('Settings');
  },
  'reminder-offer': saveSampleChainService,
  async 'reminder-no-date'(app) {
    await openSampleHub(app);
    await app
      .getByRole('group', app.t('common.serviceTypes.chain'))
      .getByRole('button', { name: app.t('reminders.addToCalendar') })
      .click();
  },
  async 'reminder-editor-empty'(app) {
    await openEmptySection(app, 'Reminders');
    await app.tapButton(app.t('reminders.add'));
  },
  'reminder-editor': openSampleReminder,
  async 'reminder-editor-notification'(app) {
    await stubNotificationApi(app.page, 'granted');
    await openEmptySection(app, 'Reminders');
    await fillNewReminder(app, buildInspection(app));
    await app
      .getField(app.t('reminders.fields.leadDays'))
      .evaluate((field) => field.scrollIntoView());
  },
  async 'reminder-editor-service-type'(app) {
    await openSampleReminder(app);
    await app.tapRow(`${app.t('reminders.fields.serviceType')}:`);
  },
  async 'reminder-editor-done'(app) {
    await openSampleSection(app, 'Reminders');
    await app.tapButton(new RegExp(app.t('reminders.doneOn', { date: '' })));
  },
  async 'reminder-delete'(app) {
    await openSampleReminder(app);
    await app.tapButton(app.t('reminders.delete.label'));
  },
};
