import { searchDocuments } from './support/documentSteps';
import { expect, test } from './support/fixtures';

// A row's second line is its category and date.
const getRows = (app) => app.getButton(/ · \d+ \w+ \d{4}/);

test.beforeEach(async ({ app }) => {
  await app.openSample();
  await app.openTab('DocumentsHub');
});

test('acceptance 7: filtering by Manual lists only manuals', async ({ app }) => {
  await expect(app.getRow('Touring bags')).toBeVisible();
  await app.selectOption('Manual · 1');

  await expect(getRows(app)).toHaveText([/Display quick guide/]);
});

test('the bike and category filters combine', async ({ app }) => {
  await app.selectOption('Invoice · 3');
  await app.selectOption('Gravel · 1');

  await expect(getRows(app)).toHaveText([/Grizl invoice/]);
});

test('the filter counts follow the search', async ({ app }) => {
  await searchDocuments(app, 'speichenwerk');

  await expect(app.getByRole('radiogroup', 'Bike').getByRole('radio')).toHaveText([
    'All bikes · 3',
    'Commuter · 0',
    'Gravel · 2',
    'Old tourer · 1',
  ]);
});

test('a search shows the matching line of scanned text, with the match set apart', async ({
  app,
}) => {
  await searchDocuments(app, 'STAY');

  await expect(getRows(app)).toHaveText([/Grizl invoice.*With chainstay protector/]);
  await expect(app.getText('stay')).toHaveCSS('font-weight', '700');
});

test('a search spells out umlauts', async ({ app }) => {
  await searchDocuments(app, 'saddle muenchen');

  await expect(getRows(app)).toHaveText([/Touring bags/]);
});

test('a match that the filters hide is one tap away', async ({ app }) => {
  await app.selectOption('Gravel · 2');
  await searchDocuments(app, 'blue binder');
  await app.tapButton('Clear filters');

  await expect(getRows(app)).toHaveText([/Purchase invoice/]);
});

test('search results show an edit after going back to them', async ({ app }) => {
  await searchDocuments(app, 'saddle');
  await app.tapRow('Touring bags');
  await app.fillFields({ Title: 'Luggage' });
  await app.tapSave();

  await expect(getRows(app)).toHaveText([/Luggage/]);
});

test('a filter lapses when its last document is deleted', async ({ app }) => {
  await app.selectOption('Warranty · 1');
  await app.tapRow('Battery warranty');
  await app.tapButton('Delete document');
  await app.tapButton('Delete');

  await expect(app.getByRole('radio', 'All · 8')).toBeChecked();
});

test('adding a document asks for its bike', async ({ app }) => {
  await app.tapButton('Add document');
  await app.selectOption('Gravel Canyon Grizl 7');

  await expect(app.getButton('Bike: Gravel')).toBeVisible();
});

test('a new document takes the selected filters', async ({ app }) => {
  await app.selectOption('Gravel · 2');
  await app.selectOption('Manual · 0');
  await app.tapButton('Add document');

  await expect(app.getButton('Bike: Gravel')).toBeVisible();
  await expect(app.getButton('Category: Manual')).toBeVisible();
});

test("a bike's Documents screen lists only its own", async ({ app }) => {
  await app.openTab('Garage');
  await app.tapButton(/Canyon Grizl/);
  await app.openSection('Documents');

  await expect(getRows(app)).toHaveText([/Touring bags/, /Grizl invoice/]);
});

test('the text of a removed page is no longer found', async ({ app }) => {
  await searchDocuments(app, 'vandalism');
  await app.tapRow('Insurance policy');
  await app.selectOption('Page 2');
  await app.tapButton('Remove page');
  await expect(app.getText(/^The scanned text goes with the removed page/)).toBeVisible();
  await app.tapSave();

  await expect(app.getText('No matching documents')).toBeVisible();
});

test('a moved document is found under its new bike', async ({ app }) => {
  await app.tapRow('New chain');
  await app.tapButton('Bike: Commuter');
  await app.selectOption('Gravel Canyon Grizl 7');
  await expect(app.getText(/removes its link from this service entry: Chain \(/)).toBeVisible();
  await app.tapSave();
  await searchDocuments(app, 'fitting');

  await expect(getRows(app)).toHaveText([/New chain.*Gravel/]);
});

test('deleting a document names the service entry that links it', async ({ app }) => {
  await app.tapRow('New chain');
  await app.tapButton('Delete document');

  await expect(app.getByRole('dialog')).toContainText('loses its link: Chain (');
});

test('a document and its service entry lead to each other without stacking editors', async ({
  app,
}) => {
  await app.tapRow('New chain');
  await app.fillFields({ Notes: 'Not saved yet' });
  await app.tapRow('Chain');
  await expect(app.getField('Workshop')).toHaveValue('Radhaus am Markt');
  await app.tapRow('New chain');

  await expect(app.getField('Notes')).toHaveValue('Not saved yet');
});
