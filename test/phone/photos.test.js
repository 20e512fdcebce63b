import { createTestStore } from '../support/createTestStore';
import { StorageFullError } from '../../domain/errors';
import { addPhotos, deletePhoto } from '../../services/photos.service';
import { COMPLETE_GARAGE, readGarage, saveGarage } from '../support/completeGarage';
import { writeCacheFile } from '../support/fakeExpoFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const [COVER_PHOTO] = COMPLETE_GARAGE.photos;
const DRAFT_BYTES = 100_000;

let device;
beforeEach(async () => {
  device = await createTestStore();
  await saveGarage(device, COMPLETE_GARAGE);
});

const createDraft = () => ({
  uri: writeCacheFile('draft.jpg', 'x'.repeat(DRAFT_BYTES)),
  mimeType: 'image/jpeg',
});
const storeDrafts = (drafts) =>
  device.store.runTransaction((transaction) =>
    addPhotos(transaction, { bikeId: COVER_PHOTO.bikeId, drafts }),
  );

test('a further photo leaves the cover as it is', async () => {
  await storeDrafts([createDraft()]);

  const [bike] = await device.store.getAll('bikes');
  expect(bike.coverPhotoId).toBe(COVER_PHOTO.id);
});

test.each([
  [null, true],
  ['side', true],
  ['damage', false],
  ['theft', false],
])('a first photo of subject %p becomes the cover: %p', async (subject, isCoverExpected) => {
  const [photo] = await device.store.runTransaction((transaction) =>
    addPhotos(transaction, { bikeId: 'gravel', drafts: [createDraft()], subject }),
  );

  const [, bike] = await device.store.getAll('bikes');
  expect(bike.coverPhotoId).toBe(isCoverExpected ? photo.id : null);
});

test('when the disk fills during the second photo, no record is made', async () => {
  const drafts = [createDraft(), createDraft()];
  const garageBefore = await readGarage(device);
  device.disk.freeBytes = DRAFT_BYTES * 1.5;

  await expect(storeDrafts(drafts)).rejects.toThrow(StorageFullError);
  expect(await readGarage(device)).toEqual(garageBefore);
});

test('deleting a photo clears its cover and incident links', async () => {
  await device.store.runTransaction((transaction) => deletePhoto(transaction, COVER_PHOTO));

  const { bikes, incidents } = await readGarage(device);
  expect([bikes[0].coverPhotoId, incidents[0].photoIds]).toEqual([null, []]);
});
