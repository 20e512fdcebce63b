import { openSampleSection } from '../scenes/openers';
import { fillNewService } from './historySteps';

/** From a list of reminders. Keys of `textByField` are reminder fields. */
export async function fillNewReminder(app, textByField) {
  await app.tapButton(app.t('reminders.add'));
  await app.fillRecordFields('reminders', textByField);
}

export async function addReminder(app, textByField) {
  await fillNewReminder(app, textByField);
  await app.tapSave();
  await app.getRow(textByField.title).waitFor();
}

/** Ends at the offer to complete the sample bike's chain reminder. */
export async function saveSampleChainService(app) {
  const chainLabel = app.t('common.serviceTypes.chain');
  await openSampleSection(app, 'ServiceHistory');
  await fillNewService(app, { type: 'chain', odometerKm: '4300' });
  await app.tapSave();
  await app.getByRole('dialog', app.t('reminders.offer.title', { title: chainLabel })).waitFor();
}

/**
 * Replaces the Notification API, whose prompt and banners Playwright cannot reach. The prompt
 * gives `promptAnswer`, and shown notifications collect in `Notification.shown`.
 */
export function stubNotificationApi(page, promptAnswer) {
  return page.addInitScript((answer) => {
    class NotificationStub extends EventTarget {
      constructor() {
        super();
        NotificationStub.shown.push(this);
      }

      static get permission() {
        return localStorage.getItem('notificationPermission') ?? 'default';
      }

      static async requestPermission() {
        localStorage.setItem('notificationPermission', answer);
      }
    }
    window.Notification = Object.assign(NotificationStub, { shown: [] });
  }, promptAnswer);
}
