import { openEmptySection, openSampleBike, openSampleSection } from './scenes/openers';
import { expect, test } from './support/fixtures';

const SAMPLE_NOTE = 'Racks at the north entrance, upper deck';
const SAMPLE_COORDINATES = '48.14134, 11.55962';
const COPENHAGEN = { latitude: 55.6727, longitude: 12.5646, accuracy: 12 };
const COPENHAGEN_COORDINATES = '55.67270, 12.56460';

const getMapLabel = (page, name) =>
  page.getByTitle('Overview map').contentFrame().getByText(name, { exact: true });

async function saveNote(app, note) {
  await app.fillFields({ 'Note or address': note });
  await app.tapSave();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Holds back the position until the test calls `window.deliverPosition`. */
const deferPosition = (page) =>
  page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (onSuccess) => {
      window.deliverPosition = onSuccess;
    };
  });

test.describe('with the location permission denied', () => {
  test.use({ permissions: [] });

  test('acceptance 8: the app explains, offers settings and still saves a note', async ({
    app,
  }) => {
    await openEmptySection(app, 'Parking');
    await app.tapButton('Save current location');
    await expect(app.getText(/no access to your location/)).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();

    await app.tapButton('Enter a note or address');
    await saveNote(app, 'Bahnhofplatz 1, back yard');
    await app.restart();
    await app.getButton(/Brompton/).click();
    await app.openSection('Parking');

    await expect(app.getText('Bahnhofplatz 1, back yard')).toBeVisible();
  });

  test('the spot that remains is marked as the previous one', async ({ app }) => {
    await openSampleSection(app, 'Parking');
    await app.tapButton('Save current location');

    await expect(app.getByRole('heading', 'Previous spot')).toBeVisible();
    await expect(app.getByRole('heading', '2 hours ago')).toBeVisible();
  });
});

test.describe('with the location permission granted', () => {
  test.use({ permissions: ['geolocation'], geolocation: COPENHAGEN });
  test.beforeEach(async ({ app, page }) => {
    await page.clock.install();
    await openSampleSection(app, 'Parking');
  });

  test('a fix shows its map, coordinates, accuracy and age', async ({ app, page }) => {
    await app.tapButton('Save current location');

    await expect(getMapLabel(page, 'Copenhagen')).toBeVisible();
    await expect(app.getText(COPENHAGEN_COORDINATES)).toBeVisible();
    await expect(app.getText('Accuracy ±12 m')).toBeVisible();
    await expect(app.getByRole('heading', 'Just now')).toBeVisible();
  });

  test('a new fix drops the old note', async ({ app }) => {
    await app.tapButton('Save current location');

    await expect(app.getText(COPENHAGEN_COORDINATES)).toBeVisible();
    await expect(app.getText(SAMPLE_NOTE)).toBeHidden();
  });

  test('Undo brings back the replaced spot', async ({ app }) => {
    await app.tapButton('Save current location');
    await app.tapButton('Undo');

    await expect(app.getText(SAMPLE_COORDINATES)).toBeVisible();
    await expect(app.getText(SAMPLE_NOTE)).toBeVisible();
  });

  test('a fix that takes 20 seconds times out with its own message', async ({ app, page }) => {
    await deferPosition(page);
    await app.tapButton('Save current location');
    await page.waitForFunction(() => 'deliverPosition' in window);
    await page.clock.fastForward(20_000);

    await expect(app.getText(/took too long/)).toBeVisible();
  });

  test('a timeout is still reported after leaving the screen', async ({ app, page }) => {
    await deferPosition(page);
    await app.tapButton('Save current location');
    await app.goBack();
    await app.getByRole('heading', 'Commuter').waitFor();
    await page.clock.fastForward(20_000);

    await expect(app.getText(/took too long/)).toBeVisible();
  });

  test('a spot typed while the fix is pending keeps its note', async ({ app, page }) => {
    await deferPosition(page);
    await app.tapButton('Save current location');
    await app.tapRow('Type in a new spot');
    await saveNote(app, 'By the bakery');
    await page.evaluate((coords) => window.deliverPosition({ coords }), COPENHAGEN);

    await expect(app.getText(COPENHAGEN_COORDINATES)).toBeVisible();
    await expect(app.getText('By the bakery')).toBeVisible();
  });
});

test.describe('a saved spot', () => {
  test.beforeEach(({ app }) => openSampleSection(app, 'Parking'));

  test('loses its pin when a new spot is typed in', async ({ app }) => {
    await app.tapRow('Type in a new spot');
    await saveNote(app, 'Office basement');

    await expect(app.getText('Office basement')).toBeVisible();
    await expect(app.getText(SAMPLE_COORDINATES)).toBeHidden();
    await expect(app.getRow('Open in maps')).toBeHidden();
  });

  test('keeps its pin and age when its note is edited', async ({ app }) => {
    await app.tapRow('Edit note');
    await saveNote(app, 'Lower deck');

    await expect(app.getText('Lower deck')).toBeVisible();
    await expect(app.getText(SAMPLE_COORDINATES)).toBeVisible();
    await expect(app.getByRole('heading', '2 hours ago')).toBeVisible();
  });

  test('opens in the maps app', async ({ app, page }) => {
    await page.evaluate(() => {
      window.open = (url) => {
        window.openedUrl = url;
      };
    });
    await app.tapRow('Open in maps');

    await expect.poll(() => page.evaluate(() => window.openedUrl)).toContain('48.14134,11.55962');
  });

  test('can be cleared', async ({ app }) => {
    await app.tapRow('Clear');

    await expect(app.getByRole('heading', 'Where did you park?')).toBeVisible();
  });
});

test('the map loads no tile at start-up, and then only those in view', async ({ app, page }) => {
  const tileUrls = [];
  page.on('request', (request) => {
    if (request.url().includes('mapTiles')) tileUrls.push(request.url());
  });
  await openSampleBike(app);
  expect(tileUrls).toEqual([]);

  await app.openSection('Parking');
  await expect(getMapLabel(page, 'Munich')).toBeVisible();
  expect(tileUrls).toHaveLength(2);
});
