import { deleteDocument, saveDocument } from '../../services/documents.service';
import { deleteBike } from '../../storage/deleteBike';
import { listDocumentPages } from '../../domain/schemas/document';
import { StorageFullError } from '../../domain/errors';
import { COMPLETE_GARAGE, readGarage, saveGarage } from '../support/completeGarage';
import { createTestStore } from '../support/createTestStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

async function createFilledStore() {
  const device = await createTestStore();
  await saveGarage(device, COMPLETE_GARAGE);
  const [invoice] = await device.store.getAll('documents');
  const pages = listDocumentPages(invoice);
  const saveInvoice = (changes) =>
    device.store.runTransaction((transaction) =>
      saveDocument(transaction, { documentId: invoice.id, values: {}, pages, ...changes }),
    );
  return { ...device, pages, saveInvoice };
}

test('an edit keeps the scanned text and the service link', async () => {
  const { store, saveInvoice } = await createFilledStore();
  await saveInvoice({ values: { title: 'Renamed' } });

  expect(await store.getAll('scannedTexts')).toMatchObject([{ ocrText: 'Summe\n49,90 €' }]);
  expect(await store.getAll('services')).toMatchObject([{ documentId: 'invoice' }]);
});

test('the scanned text of a moved document outlives its former bike', async () => {
  const { store, saveInvoice } = await createFilledStore();
  await saveInvoice({ values: { bikeId: 'gravel' } });
  await store.runTransaction((transaction) => deleteBike(transaction, 'commuter'));

  expect(await store.getAll('scannedTexts')).toMatchObject([{ id: 'invoice', bikeId: 'gravel' }]);
});

test('moving a document clears the service links of its former bike', async () => {
  const { store, saveInvoice } = await createFilledStore();
  await saveInvoice({ values: { bikeId: 'gravel' } });

  expect(await store.getAll('services')).toMatchObject([{ id: 'chain', documentId: null }]);
});

test('on a full disk, replacing the pages changes nothing and leaves no file', async () => {
  const garage = await createFilledStore();
  const uri = await garage.files.writeTemporaryFile('manual.pdf', 'x'.repeat(100), 'utf8');
  const expectedGarage = await readGarage(garage);
  garage.disk.freeBytes = 150;

  await expect(
    garage.saveInvoice({ pages: [{ uri, mimeType: 'application/pdf' }], ocrText: null }),
  ).rejects.toThrow(StorageFullError);
  expect(await readGarage(garage)).toEqual(expectedGarage);
  expect(await garage.files.listNames('attachments')).toHaveLength(4);
});

test('deleting a document removes its scanned text and keeps its service entry unlinked', async () => {
  const { store } = await createFilledStore();
  await store.runTransaction((transaction) => deleteDocument(transaction, 'invoice'));

  expect(await store.getAll('scannedTexts')).toEqual([]);
  expect(await store.getAll('services')).toMatchObject([{ id: 'chain', documentId: null }]);
});
