import { openStore } from '../../../storage/recordStore';
import { deleteBike } from '../../../storage/deleteBike';
import { createTestStore } from '../../support/createTestStore';

test('a deleted bike leaves no records or files after a restart', async () => {
  const { store, files } = await createTestStore();
  const createdAt = '2026-01-01T00:00:00Z';
  const uri = await files.writeTemporaryFile('photo.jpg', 'pixels', 'utf8');
  await store.runTransaction(async (transaction) => {
    await transaction.put('bikes', {
      id: 'b',
      name: 'Gravel',
      kind: 'bike',
      currency: 'EUR',
      status: 'active',
      createdAt,
    });
    await transaction.addFile(uri, 'attachments/p.jpg');
    await transaction.put('photos', {
      id: 'p',
      bikeId: 'b',
      fileUri: 'attachments/p.jpg',
      takenAt: createdAt,
    });
  });
  expect(await (await openStore(files)).getAll('photos')).toHaveLength(1);
  expect(await files.listNames('attachments')).toEqual(['p.jpg']);
  await store.runTransaction((transaction) => deleteBike(transaction, 'b'));
  expect(await (await openStore(files)).getAll('photos')).toEqual([]);
  expect(await files.listNames('attachments')).toEqual([]);
});
