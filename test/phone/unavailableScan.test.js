import '../support/mockPhoneLibraries';
import { createImageResult } from '../support/mockPickers';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { SETTINGS_KEY } from '../../context/SettingsContext';
import { getDefaultSettings } from '../../domain/locale';
import { writePreference } from '../../storage/preferences';
import { buildBike } from '../support/buildBike';
import { findText, launchWithBikes, tapButtons, WAIT_OPTIONS } from '../support/phoneSteps';

jest.mock('expo-mlkit-ocr', () => ({ isSupported: () => false }));
jest.mock('../../app.config', () => ({
  ...jest.requireActual('../../app.config'),
  extra: { cloudScanEndpoint: 'https://scan.example' },
}));

test.each([
  [false, 0],
  [true, 1],
])(
  'without a recogniser the app says so, and cloudOcrEnabled %p shows %i "Cloud scan" buttons',
  async (cloudOcrEnabled, expectedCount) => {
    await writePreference(AsyncStorage, SETTINGS_KEY, {
      ...getDefaultSettings({}),
      cloudOcrEnabled,
    });
    ImagePicker.launchCameraAsync.mockResolvedValue(createImageResult());
    await launchWithBikes([buildBike()]);
    await tapButtons('Commuter', 'Documents', 'Add document', 'Take photo');
    await screen.findByRole('button', { name: 'Rotate page' }, WAIT_OPTIONS);

    await tapButtons('Scan text');

    expect(await findText('Text recognition is not available on this device.')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: 'Cloud scan' })).toHaveLength(expectedCount);
  },
);
