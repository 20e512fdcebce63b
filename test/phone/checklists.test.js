import '../support/mockPhoneLibraries';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { buildBike } from '../support/buildBike';
import { findText, launchWithBikes, readRecords, tapButtons } from '../support/phoneSteps';

beforeEach(async () => {
  await launchWithBikes([buildBike()]);
  await tapButtons('Commuter', 'Checklists', 'New checklist', 'Trailer');
  await findText('7 items left');
});

test('deleting a checklist removes its items', async () => {
  await tapButtons('Delete checklist', 'Delete');
  await findText('No checklists yet');

  expect(await readRecords('items')).toEqual([]);
});

test('on a full disk, a new item stays in its field', async () => {
  const fullDisk = jest.replaceProperty(Paths.document.disk, 'freeBytes', 0);

  await fireEventAsync.changeText(screen.getByLabelText('New item'), 'Rain cover');
  await fireEventAsync(screen.getByLabelText('New item'), 'submitEditing');
  await findText(/^Storage is full/);
  fullDisk.restore();

  expect(screen.getByLabelText('New item')).toHaveDisplayValue('Rain cover');
});
