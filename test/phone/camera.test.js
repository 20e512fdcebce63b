import '../support/mockPhoneLibraries';
import { createImageResult } from '../support/mockPickers';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { PhoneApp } from '../../index';
import { buildBike } from '../support/buildBike';
import {
  findText,
  launchWithBikes,
  readRecords,
  tapButtons,
  WAIT_OPTIONS,
} from '../support/phoneSteps';

const { disk } = Paths.document;

const listCacheFiles = () =>
  [...disk.entries.keys()].filter((path) => path.startsWith(disk.cachePath) && disk.isFile(path));

beforeEach(() =>
  launchWithBikes([
    buildBike(),
    buildBike({ id: 'gravel', name: 'Gravel', frameNumber: 'AB12345' }),
  ]),
);

test('a denied camera offers "Open settings" inline', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await tapButtons('Gravel', 'Photos', 'Camera', 'Open settings');

  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('discarding an edit removes the image that was taken for it', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createImageResult());
  await tapButtons('Gravel', 'Documents', 'Add document', 'Take photo', 'Rotate page');
  await waitFor(() => expect(listCacheFiles()).toHaveLength(2), WAIT_OPTIONS);

  await tapButtons('Back', 'Discard');

  await waitFor(() => expect(listCacheFiles()).toEqual([]), WAIT_OPTIONS);
});

describe('when Android ends the app while the camera is open', () => {
  async function captureImageAcrossRestart(...buttonNames) {
    ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await tapButtons(...buttonNames);
    await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled(), WAIT_OPTIONS);
    screen.unmount();

    ImagePicker.getPendingResultAsync.mockResolvedValueOnce(createImageResult());
    render(<PhoneApp />);
    await findText('Your picture was recovered and saved');
  }

  test('a photo is saved with its bike and subject, and shown', async () => {
    await captureImageAcrossRestart('Gravel', /^Next: add a side photo/, 'Camera');

    expect(await readRecords('photos')).toMatchObject([{ bikeId: 'gravel', subject: 'side' }]);
    expect(await findText('Side view · 1')).toBeOnTheScreen();
  });

  test('an image of paper is saved as a document, which opens for editing', async () => {
    await captureImageAcrossRestart('Gravel', 'Documents', 'Add document', 'Take photo');

    expect(await readRecords('documents')).toMatchObject([{ bikeId: 'gravel' }]);
    expect(await screen.findByDisplayValue('Recovered picture')).toBeOnTheScreen();
  });

  test('an image for an unsaved bike gets a bike of its own', async () => {
    await captureImageAcrossRestart('Add bike', 'Read the frame number with the camera');

    const [photo] = await readRecords('photos');
    const bikes = await readRecords('bikes');
    expect(bikes.find((bike) => bike.id === photo.bikeId).name).toBe('New bike');
  });
});
