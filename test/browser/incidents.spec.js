import { buildJpeg } from '../support/images';
import { buildGarage } from '../support/reportGarages';
import {
  advanceAssistant,
  openAssistant,
  openOnlyIncident,
  recordBareTheft,
} from './scenes/incidents';
import { openBareBike } from './scenes/openers';
import { expect, test } from './support/fixtures';
import { openGarage } from './support/openGarage';
import { exportPdf } from './support/printedPdf';

const getTimeInput = (app, field, name) =>
  app.getByRole('group', app.t(`incidents.timeLabels.${field}`)).getByRole('textbox', { name });

async function fillTimestamp(app, field, date, time) {
  await getTimeInput(app, field, 'Date').fill(date);
  await getTimeInput(app, field, 'Time').fill(time);
}

async function openBareStep(app, step) {
  await openBareBike(app);
  await openAssistant(app);
  await advanceAssistant(app, 'kind', step);
}

test('every answer about a theft reaches the Report', async ({ app }) => {
  const bike = {
    frameNumber: 'GZ61204733',
    marks: 'Brass bell',
    purchasePrice: 3299,
    lock: 'Folding lock',
  };
  await openGarage(
    app,
    buildGarage({ bike, parking: [{ note: 'North entrance', lat: 48.14134, lng: 11.55962 }] }),
  );
  await openAssistant(app);
  await advanceAssistant(app, 'kind', 'time');
  await fillTimestamp(app, 'occurredAt', '2026-03-01', '12');
  await fillTimestamp(app, 'leftAt', '2026-03-01', '8.15');
  await fillTimestamp(app, 'foundMissingAt', '2026-03-01', '5:40 pm');
  await app.tapButton('Next');
  await app.tapRow('Use the parking spot');
  await app.tapRow('Use the lock');
  await app.fillFields({ 'Locked to': 'Railing' });
  await app.tapButton('Next');
  await app.fillFields({ Description: 'Only the cut lock was left.' });
  await app.tapButton('Next');
  await app.fillFields({
    'Police reference': 'ST/0815',
    'Police station': 'Station 16',
    Phone: '089 000000',
  });
  await advanceAssistant(app, 'police', 'checklist');
  await app.tapButton('Create report');
  await app.tapButton('Not now');

  const { text } = await exportPdf(app);

  const expectedTexts = [
    ...['Theft Report', 'GZ61204733', 'Brass bell', '€3,299.00'],
    ...['1 Mar 2026, 12:00', '1 Mar 2026, 08:15', '1 Mar 2026, 17:40'],
    ...['North entrance 48.14134, 11.55962', 'Folding lock', 'Railing'],
    ...['Only the cut lock was left.', 'ST/0815', 'Station 16', '089 000000'],
  ];
  expect(expectedTexts.filter((expectedText) => !text.includes(expectedText))).toEqual([]);
});

test('a photo from the camera goes into a damage report', async ({ app }) => {
  await openGarage(
    app,
    buildGarage({ bike: { coverPhotoId: 'photos-0' }, photos: [{ caption: 'Old' }] }),
  );
  await openAssistant(app);
  await app.selectOption('Damage');
  await advanceAssistant(app, 'kind', 'photos');
  await app.getByRole('checkbox', /Old/).click();
  await app.pickFiles(() => app.tapButton('Camera'), await buildJpeg({ width: 400, height: 300 }));
  await expect(app.getByRole('checkbox', /Damage/)).toBeChecked();
  await advanceAssistant(app, 'photos', 'checklist');
  await app.tapButton('Create report');

  const { pages } = await exportPdf(app);

  expect(pages.flatMap((page) => page.images)).toEqual([{ width: 400, height: 300 }]);
});

test('a draft survives a restart', async ({ app }) => {
  await openBareStep(app, 'description');
  await app.fillFields({ Description: 'Half a sentence' });
  await app.waitUntilSettled();

  await app.restart();
  await app.tapRow('Brompton');
  await openAssistant(app);

  await expect(app.getField('Description')).toHaveValue('Half a sentence');
});

test('a discarded draft does not return', async ({ app }) => {
  await openBareStep(app, 'place');
  await app.tapButton('Discard draft');
  await app.tapButton('Discard');
  await app.goBack();
  await openAssistant(app);

  await expect(app.getByRole('heading', 'What happened?')).toBeVisible();
});

test('a finished report leaves no draft', async ({ app }) => {
  await openBareBike(app);
  await recordBareTheft(app);
  await app.tapButton('Not now');
  await app.goBack();
  await openAssistant(app);

  await expect(app.getByRole('heading', 'What happened?')).toBeVisible();
});

test('an unreadable time is a field error', async ({ app }) => {
  await openBareStep(app, 'time');
  await getTimeInput(app, 'occurredAt', 'Time').fill('25:00');
  await app.tapButton('Next');

  await expect(app.getText('Enter a time, such as 14:30.')).toBeVisible();
});

test('a time without its date is a field error', async ({ app }) => {
  await openBareStep(app, 'time');
  await getTimeInput(app, 'leftAt', 'Time').fill('8:00');
  await app.tapButton('Next');

  await expect(app.getText('Enter both date and time, or neither.')).toBeVisible();
});

test('the checklist leads to a missing bike fact and then ticks it', async ({ app }) => {
  await openBareStep(app, 'checklist');
  await app.tapButton('Colour Add');
  await app.fillFields({ Colour: 'Black' });
  await app.tapSave();

  await expect(app.getText('On record')).toHaveCount(1);
});

test('the checklist leads to a skipped step and straight back', async ({ app }) => {
  await openBareStep(app, 'checklist');
  await app.tapButton('Place Add');
  await app.fillFields({ Place: 'Yard' });
  await app.tapButton('Next');

  await expect(app.getText('On record')).toHaveCount(1);
});

test('a double tap on Create report makes one incident', async ({ app }) => {
  await openBareStep(app, 'checklist');
  await app.getButton('Create report').evaluate((button) => {
    button.click();
    button.click();
  });
  await app.tapButton('Not now');
  await app.goBack();

  await expect(app.getButton('Incidents 1')).toBeVisible();
});

test.describe('after a theft', () => {
  test.beforeEach(async ({ app }) => {
    await openBareBike(app);
    await recordBareTheft(app);
  });

  test('the bike stays active without a confirmation', async ({ app }) => {
    await app.tapButton('Not now');
    await app.goBack();

    await expect(app.getByRole('heading', 'Brompton')).toBeVisible();
    await expect(app.getText('Stolen')).toBeHidden();
  });

  test('the bike is stolen after a confirmation', async ({ app }) => {
    await app.tapButton('Mark as stolen');
    await app.goBack();

    await expect(app.getText('Stolen')).toBeVisible();
  });

  test('a stolen bike can be marked as recovered', async ({ app }) => {
    await app.tapButton('Mark as stolen');
    await app.goBack();
    await openOnlyIncident(app);
    await app.tapButton('Mark as recovered');
    await app.page.getByRole('dialog').getByRole('button', { name: 'Mark as recovered' }).click();

    await expect(app.getText('This bike is not marked as stolen.')).toBeVisible();
  });
});

test.describe('a recorded incident', () => {
  test.beforeEach(async ({ app }) => {
    await openGarage(app, buildGarage({ incidents: [{ place: 'Yard', lockedTo: 'Railing' }] }));
    await openOnlyIncident(app);
  });

  test('is exported again with a police reference that came later', async ({ app }) => {
    await app.tapButton('Police reference Add');
    await app.fillFields({ 'Police reference': 'ST/0815' });
    await app.tapSave();
    await app.tapButton('Report PDF');

    expect((await exportPdf(app)).text).toMatch(/09:30.*Yard.*Railing.*ST\/0815/);
  });

  test('can be deleted', async ({ app }) => {
    await app.tapButton('Edit incident');
    await app.tapButton('Delete incident');
    await app.tapButton('Delete');

    await expect(app.getText('No incidents')).toBeVisible();
  });
});
