import { addMonths, getToday } from '../../domain/dates';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.open());

test('acceptance 3: a future purchase date shows a warning and still saves', async ({ app }) => {
  await app.tapButton('Add bike');
  await app.fillFields({ Name: 'Commuter', 'Purchase date': addMonths(getToday(), 12) });
  await expect(app.getText('The purchase date is in the future.')).toBeVisible();
  await app.tapSave();

  await expect(app.getByRole('heading', 'Commuter')).toBeVisible();
  await expect(app.getText('The purchase date is in the future.')).toBeVisible();
});

test('a bike needs a name', async ({ app }) => {
  await app.tapButton('Add bike');
  await app.fillFields({ Name: '   ' });
  await app.tapSave();

  await expect(app.getText('Fill in this field.')).toBeVisible();
});

test('case 1: an unreadable price is a field error and keeps the typed text', async ({ app }) => {
  await app.tapButton('Add bike');
  await app.fillFields({ Name: 'Commuter', Price: '12abc' });
  await app.tapSave();

  await expect(app.getText('Enter a number, such as 49.90.')).toBeVisible();
  await expect(app.getField('Price')).toHaveValue('12abc');
});

test('a typed currency symbol selects that currency', async ({ app }) => {
  await app.addBike({ name: 'Commuter', purchasePrice: '£ 1,299.50' });

  await expect(app.getText('£1,299.50')).toBeVisible();
});

test('a date can be picked from the calendar', async ({ app }) => {
  await app.tapButton('Add bike');
  await app.fillFields({ 'Purchase date': '1 March 2024' });
  await app.tapButton('Purchase date: open calendar');
  await app.page.getByTestId('react-native-paper-dates-day-2024-2-14').click();

  await expect(app.getField('Purchase date')).toHaveValue('14/03/2024');
});

test('the calendar shows a sixth week on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tapButton('Add bike');
  await app.fillFields({ 'Purchase date': '1 March 2026' });
  await app.tapButton('Purchase date: open calendar');

  await expect(page.getByTestId('react-native-paper-dates-day-2026-2-31')).toBeInViewport({
    ratio: 0.9,
  });
});

test('a look-alike frame number names the other bike', async ({ app }) => {
  await app.addBike({ name: 'Commuter', frameNumber: 'AB10345' });
  await app.goBack();
  await app.tapButton('Add bike');
  await app.fillFields({ 'Frame number': 'a8 IO34S' });

  await expect(app.getText('“Commuter” has the same or a look-alike frame number.')).toBeVisible();
});

test('a double tap on Save makes one bike', async ({ app }) => {
  await app.tapButton('Add bike');
  await app.fillFields({ Name: 'Commuter' });
  await app.getButton('Save').evaluate((button) => {
    button.click();
    button.click();
  });
  await app.getByRole('heading', 'Commuter').waitFor();
  await app.restart();

  await expect(app.getRow('Commuter')).toHaveCount(1);
});

test.describe('leaving with unsaved edits', () => {
  test.beforeEach(async ({ app }) => {
    await app.tapButton('Add bike');
    await app.fillFields({ Name: 'Commuter' });
    await app.goBack();
  });

  test('keeps them after "Keep editing"', async ({ app }) => {
    await app.tapButton('Keep editing');

    await expect(app.getField('Name')).toHaveValue('Commuter');
  });

  test('drops them after "Discard", also at the second attempt', async ({ app }) => {
    await app.tapButton('Keep editing');
    await app.goBack();
    await app.tapButton('Discard');

    await expect(app.getText('Add your first bike')).toBeVisible();
  });
});

test('further data and the owner’s own fields show on the bike', async ({ app }) => {
  await app.tapButton('Add bike');
  await app.tapRow('Further data');
  await app.tapButton('Add your own field');
  await app.fillFields({
    Name: 'Commuter',
    'Frame size': '57 cm',
    'Field name': 'Saddle',
    Value: 'Leather',
  });
  await app.tapSave();

  await expect(app.getText('57 cm')).toBeVisible();
  await expect(app.getButton('Copy Saddle: Leather')).toBeVisible();
});

test('a sold bike shows its sale and moves down the Garage', async ({ app }) => {
  await app.addBike({ name: 'Old' });
  await app.tapButton('Edit bike');
  await app.selectOption('Sold');
  await app.fillFields({ 'Sale price': '450,-' });
  await app.tapSave();
  await expect(app.getText('€450.00')).toBeVisible();
  await app.goBack();
  await app.addBike({ name: 'New' });
  await app.restart();

  await expect(app.getButton(/^(Old|New)/)).toHaveText([/^New/, /^OldSold/]);
});

test('deleting a bike asks first and removes it for good', async ({ app }) => {
  await app.addBike({ name: 'Commuter' });
  await app.tapButton('Edit bike');
  await app.fillFields({ Colour: 'Red' });
  await app.tapButton('Delete bike');
  await app.tapButton('Delete');
  await expect(app.getText('Add your first bike')).toBeVisible();
  await app.restart();

  await expect(app.getText('Add your first bike')).toBeVisible();
});
