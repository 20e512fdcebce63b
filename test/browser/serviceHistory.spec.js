import { addDays } from '../../domain/dates';
import { buildService } from '../support/historyBuilders';
import { openEmptySection, openSampleBike, openSampleSection } from './scenes/openers';
import { FIXTURE_BACKUP, importBackup } from './support/backupSteps';
import { expect, test } from './support/fixtures';
import { addService } from './support/historySteps';

const getBar = (app, name) => app.getByRole('img', name);

test('logged services are grouped and charted by year after a restart', async ({ app, page }) => {
  await openEmptySection(app, 'ServiceHistory');
  await addService(app, { type: 'tyres', date: '3 June 2024', cost: '64.40' });
  await addService(app, {
    type: 'chain',
    date: '12.11.2025',
    odometerKm: '3,900',
    cost: '48.90',
    workshop: 'Radhaus',
  });
  await app.restart();
  await app.tapRow('Brompton');
  await app.openSection('ServiceHistory');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['2025', '2024']);
  await expect(app.getButton('Chain €48.90 12 Nov · 3,900 km · Radhaus')).toBeVisible();
  await expect(getBar(app, '2024: €64.40')).toBeVisible();
  await expect(app.getText('€113.30')).toBeVisible();
});

test('the service tile leads to the cost per distance and the distance since each wear part', async ({
  app,
}) => {
  await openSampleBike(app);
  await app.tapButton('€412 Service cost');

  await expect(app.getText('€0.10 per km')).toBeVisible();
  await expect(app.getButton(/Since/)).toHaveText([
    '310 kmSince chain',
    '1,450 kmSince tyres',
    '2,270 kmSince brakes',
  ]);
});

test('a wear part logged without a reading counts days', async ({ app, page }) => {
  await page.clock.install({ time: '2026-03-11T12:00:00+01:00' });
  await openEmptySection(app, 'ServiceHistory');
  await addService(app, { type: 'brakes', date: '2026-03-01' });

  await expect(app.getButton('10 days Since brakes')).toBeVisible();
});

test('the chart can group costs by type', async ({ app }) => {
  await openSampleSection(app, 'ServiceHistory');
  await app.selectOption('Type');

  await expect(getBar(app, 'Inspection: €168.00')).toBeVisible();
});

test('currencies are never added together', async ({ app }) => {
  await openEmptySection(app, 'ServiceHistory');
  await addService(app, { date: '2025-06-01', cost: '40' });
  await addService(app, { date: '2025-05-01', cost: 'CHF 85' });
  await expect(getBar(app, '2025: €40.00')).toBeVisible();
  await expect(app.getText('+ CHF 85.00')).toBeVisible();
  await app.selectOption('CHF');

  await expect(getBar(app, '2025: CHF 85.00')).toBeVisible();
});

test('a long history can be searched', async ({ app }) => {
  await app.openSample();
  await app.tapRow('Old tourer');
  await app.openSection('ServiceHistory');
  await app.getByRole('searchbox', 'Search service history').fill('speichen cassette');

  await expect(app.getButton(/ km/)).toHaveText([/Chain€94\.50/]);
});

test('of 500 entries only those near the screen are rendered', async ({ app }) => {
  const [bike] = FIXTURE_BACKUP.bikes;
  const services = Array.from({ length: 500 }, (_value, index) =>
    buildService({
      id: `service-${index}`,
      bikeId: bike.id,
      date: addDays('2026-03-01', -7 * index),
      cost: 10,
    }),
  );
  await app.open();
  await importBackup(
    app,
    { ...FIXTURE_BACKUP, services, settings: { ...FIXTURE_BACKUP.settings, language: 'en' } },
    'replace',
  );
  await app.restart();
  await app.getButton(new RegExp(bike.name)).click();
  await app.openSection('ServiceHistory');
  await expect(app.getText('€5,000.00')).toBeVisible();
  await app.getRow('Chain').first().waitFor();

  expect(await app.getRow('Chain').count()).toBeLessThan(30);
});

test.describe('in German', () => {
  test.use({ locale: 'de-DE' });

  test('case 1: costs of 49,90 and 1.299,00 total 1.348,90 €', async ({ app }) => {
    await openEmptySection(app, 'ServiceHistory');
    await addService(app, { date: '1.3.2024', cost: '49,90' });
    await addService(app, { date: '1.3.2025', cost: '1.299,00' });

    await expect(app.getText('1.348,90 €')).toBeVisible();
  });

  test('the CSV export suits a German spreadsheet and keeps a formula as text', async ({ app }) => {
    await openEmptySection(app, 'ServiceHistory');
    await addService(app, { date: '1.3.2025', cost: '49,90', workshop: 'Müller', notes: '=1+1' });
    const { fileName, content } = await app.captureSharedFile(() =>
      app.tapButton('Als CSV exportieren'),
    );

    expect(fileName).toBe('Brompton - Wartungen.csv');
    expect(content.toString().split('\r\n')).toEqual([
      expect.stringMatching(/^\ufeffDatum;Art;/),
      `2025-03-01;Inspektion;;Müller;49,90;EUR;"'=1+1";`,
    ]);
  });
});
