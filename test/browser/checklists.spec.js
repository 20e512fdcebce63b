import { createCustomChecklist, startChecklist } from './scenes/checklists';
import { expect, LOCALES_BY_LANGUAGE, test } from './support/fixtures';

// A checkbox's text starts with its icon's glyph.
const expectItems = (page, texts) =>
  expect(page.getByRole('checkbox')).toHaveText(texts.map((text) => new RegExp(`^.${text}$`)));

async function tickItem(app, text) {
  await app.getByRole('checkbox', text).click();
  await expect(app.getByRole('checkbox', text)).toBeChecked();
}

test('a template fills a new checklist with unticked items', async ({ app }) => {
  await startChecklist(app, 'trailer');

  await expect(app.getByRole('checkbox', 'Serial number noted')).not.toBeChecked();
  await expect(app.getText('7 items left')).toBeVisible();
});

test.describe('in German', () => {
  test.use({ locale: LOCALES_BY_LANGUAGE.de });

  test('a template has German items', async ({ app }) => {
    await startChecklist(app, 'accessories');

    await expect(app.getByRole('checkbox', 'Schloss und Schlüssel')).toBeVisible();
  });
});

test.describe('a custom list with three items', () => {
  test.beforeEach(async ({ app, page }) => {
    await createCustomChecklist(app, 'Tour');
    await app.getField('New item').focus();
    for (const text of ['Tent', 'Stove', 'Map']) {
      await page.keyboard.insertText(text);
      await page.keyboard.press('Enter');
    }
    await expectItems(page, ['Tent', 'Stove', 'Map']);
  });

  test('a tick shows in the progress bar after a restart', async ({ app }) => {
    await tickItem(app, 'Stove');

    await app.restart();
    await app.tapRow('Brompton');
    await app.openSection('Checklists');

    await expect(app.getByRole('progressbar', 'Progress')).toHaveAttribute('aria-valuenow', '33');
  });

  test('"Untick all" clears the ticks, and Undo brings them back', async ({ app, page }) => {
    const tickedItems = page.getByRole('checkbox', { checked: true });
    await tickItem(app, 'Tent');
    await tickItem(app, 'Map');

    await app.tapButton('Untick all');
    await expect(tickedItems).toHaveCount(0);

    await app.tapButton('Undo');
    await expect(tickedItems).toHaveText([/Tent/, /Map/]);
  });

  test('an item can be renamed', async ({ app, page }) => {
    await app.tapButton('Edit');
    await app.tapButton('Rename Stove');
    await app.fillFields({ Name: 'Gas stove' });
    await app.tapSave();
    await app.tapButton('Done');

    await expectItems(page, ['Tent', 'Gas stove', 'Map']);
  });

  test('items can be reordered', async ({ app, page }) => {
    await app.tapButton('Edit');
    await app.tapButton('Move Map up');
    await app.tapButton('Move Tent down');
    await app.tapButton('Done');

    await expectItems(page, ['Map', 'Tent', 'Stove']);
  });

  test('a deleted item returns to its position on Undo', async ({ app, page }) => {
    await app.tapButton('Edit');
    await app.tapButton('Delete Stove');
    await expect(app.getButton('Rename Stove')).toBeHidden();

    await app.tapButton('Undo');
    await app.tapButton('Done');

    await expectItems(page, ['Tent', 'Stove', 'Map']);
  });

  test('a typed item is kept when the user leaves without adding it', async ({ app }) => {
    await app.fillFields({ 'New item': 'Torch' });

    await app.goBack();

    await expect(app.getRow('Tour')).toContainText('0 of 4');
  });

  test('the checklist can be renamed', async ({ app }) => {
    await app.tapButton('Rename checklist');
    await app.fillFields({ Name: 'Alps' });
    await app.tapSave();

    await expect(app.getByRole('heading', 'Alps')).toBeVisible();
  });

  test('deleting the checklist returns to the empty list', async ({ app }) => {
    await app.tapButton('Delete checklist');
    await app.tapButton('Delete');

    await expect(app.getText('No checklists yet')).toBeVisible();
  });
});
