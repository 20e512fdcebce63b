import { buildJpeg, inspectImage } from '../support/images';
import { openSamplePhoto } from './scenes/photos';
import { expect, test } from './support/fixtures';

const GESTURE_STEP_COUNT = 10;
const GESTURE_Y = 360;

/** Moves one finger for each `[startX, endX]` across the image. */
async function performGesture(page, fingerPaths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingerPaths.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / GESTURE_STEP_COUNT,
        y: GESTURE_Y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.describe('the third of six photos', () => {
  const getImage = (app) => app.getByRole('img', 'Folding lock');
  const pollImageHeight = (app) =>
    expect.poll(async () => (await getImage(app).boundingBox()).height);

  test.beforeEach(async ({ app }) => {
    await openSamplePhoto(app, 'lock');
    await pollImageHeight(app).toBeLessThan(300);
  });

  test('a swipe shows the next photo', async ({ app, page }) => {
    await performGesture(page, [[370, 20]]);

    await expect(app.getText('4 of 6')).toBeVisible();
  });

  test('a button shows the previous photo', async ({ app }) => {
    await app.tapButton('Previous');

    await expect(app.getByRole('img', 'Serial number label')).toBeInViewport({ ratio: 0.9 });
  });

  test('a pinch zooms in', async ({ app, page }) => {
    await performGesture(page, [
      [175, 20],
      [215, 370],
    ]);

    await pollImageHeight(app).toBeGreaterThan(450);
  });

  test('a double tap zooms in', async ({ app, page }) => {
    await page.mouse.dblclick(195, GESTURE_Y);

    await pollImageHeight(app).toBeGreaterThan(450);
  });

  test('a new caption and subject show in the grid', async ({ app }) => {
    await app.tapButton('Edit');
    await app.fillFields({ Caption: 'Sticker' });
    await app.selectOption('Marks');
    await app.tapSave();
    await app.goBack();

    await expect(app.getRow('Sticker')).toContainText('Marks');
  });

  test('"Set as cover" moves the cover to it', async ({ app }) => {
    await app.tapButton('Set as cover');
    await app.goBack();

    await expect(app.getButton(/Cover$/)).toHaveText([/Folding lock/]);
  });

  test('it is shared in full size under a readable name', async ({ app }) => {
    const { fileName, content } = await app.captureSharedFile(() => app.tapButton('Share'));

    expect(fileName).toBe('Commuter - Folding lock.jpg');
    expect(await inspectImage(content)).toMatchObject({ format: 'jpeg', width: 960 });
  });

  test('deleting it shows the photo after it', async ({ app }) => {
    await app.tapButton('Delete photo');
    await app.tapButton('Delete');

    await expect(app.getText('3 of 5')).toBeVisible();
    await expect(app.getByRole('img', 'Bent mudguard')).toBeInViewport({ ratio: 0.9 });
  });
});

test('the delete question names the cover and the incident that use a photo', async ({ app }) => {
  await openSamplePhoto(app, 'side');

  await app.tapButton('Delete photo');

  await expect(app.getText(/cover photo\. .* this incident: Damage \(/)).toBeVisible();
});

test('a photo added from the progress card is marked with the missing subject', async ({ app }) => {
  await app.open();
  await app.addBike({ name: 'Brompton', frameNumber: 'AB12345' });
  await app.tapRow(app.t('bike.facts.sidePhoto.next'));

  await app.pickFiles(() => app.tapButton('Camera'), await buildJpeg());

  await expect(app.getByRole('radio', 'Side view · 1')).toBeChecked();
});
