import { openBareBike } from './scenes/openers';
import { expect, test } from './support/fixtures';
import { addReading, addService, getOdometerTile, saveService } from './support/historySteps';

const UNITS = [
  { optionName: 'Kilometres (km)', expectedText: '1609.34' },
  { optionName: 'Miles (mi)', expectedText: '1000' },
];

async function openReading(app, label) {
  await getOdometerTile(app).click();
  await app.tapButton('All readings');
  await app.tapRow(label);
}

/** From Bike detail and back to it. */
async function switchUnit(app, optionName) {
  await app.goBack();
  await app.changeSetting('unit', optionName);
  await app.openTab('Garage');
  await app.tapRow('Brompton');
}

test.beforeEach(({ app }) => openBareBike(app));

test('a reading takes two taps from Bike detail and survives a restart', async ({ app, page }) => {
  await getOdometerTile(app).click();
  await expect(app.getField('Odometer')).toBeFocused();
  await page.keyboard.type('1500');
  await app.tapSave();
  await expect(getOdometerTile(app)).toContainText('1,500 km');
  await app.restart();

  await expect(app.getRow('Brompton')).toContainText('1,500 km');
});

test('entering a day’s reading again says so and corrects it', async ({ app }) => {
  await addReading(app, { odometerKm: '42100', date: '2025-03-01' });
  await getOdometerTile(app).click();
  await app.fillFields({ Odometer: '4210', Date: '2025-03-01' });
  await expect(app.getText('Replaces 42,100 km on 1 Mar 2025')).toBeVisible();
  await app.tapSave();

  await expect(getOdometerTile(app)).toContainText('4,210 km');
});

test('a mistyped reading can be edited', async ({ app }) => {
  await addReading(app, { odometerKm: '42100', date: '2025-03-01' });
  await openReading(app, '42,100');
  await app.fillFields({ Odometer: '4210', Date: '2025-04-01' });
  await app.tapSave();

  await expect(app.getButton(/km/)).toHaveText([/4,210\skm1 Apr 2025/]);
});

test('deleting the latest reading returns the odometer to the previous one', async ({ app }) => {
  await addReading(app, { odometerKm: '900', date: '2025-03-01' });
  await addReading(app, { odometerKm: '42100' });
  await openReading(app, '42,100');
  await app.tapButton('Delete reading');
  await app.goBack();

  await expect(getOdometerTile(app)).toContainText('900 km');
});

test('deleting a reading can be undone', async ({ app }) => {
  await addReading(app, { odometerKm: '900' });
  await openReading(app, '900');
  await app.tapButton('Delete reading');
  await app.tapButton('Undo');

  await expect(app.getRow('900')).toBeVisible();
});

test('case 13: 1,000 mi stays 1,000 mi through ten saves and unit switches', async ({ app }) => {
  test.slow();
  await switchUnit(app, 'Miles (mi)');
  await app.openSection('ServiceHistory');
  await addService(app, { odometerKm: '1,000' });
  await app.goBack();
  for (let saveIndex = 0; saveIndex < 10; saveIndex += 1) {
    const { optionName, expectedText } = UNITS[saveIndex % UNITS.length];
    await switchUnit(app, optionName);
    await app.openSection('ServiceHistory');
    await app.tapRow('Inspection');
    await expect(app.getField('Odometer')).toHaveValue(expectedText);
    await saveService(app);
    await app.goBack();
  }

  await expect(getOdometerTile(app)).toContainText('1,000 mi');
});
