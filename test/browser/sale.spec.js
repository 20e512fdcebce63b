import { buildGarage } from '../support/reportGarages';
import { expect, test } from './support/fixtures';
import { openGarage } from './support/openGarage';

test('a sale price in another currency leaves the purchase price as it is', async ({ app }) => {
  await openGarage(app, buildGarage({ bike: { purchasePrice: 3299 } }));
  await app.tapButton(/^Edit/);
  await app.selectOption('Sold');
  await app.fillFields({ 'Sale price': '£900' });
  await app.tapSave();

  await expect(app.getText('£900.00')).toBeVisible();
  await expect(app.getText('€3,299.00')).toBeVisible();
});
