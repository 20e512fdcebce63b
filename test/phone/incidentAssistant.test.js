import '../support/mockPhoneLibraries';
import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { buildBike } from '../support/buildBike';
import { findText, launchWithBikes, tapButtons } from '../support/phoneSteps';

jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await launchWithBikes([buildBike()]);
  await tapButtons('Commuter', /Damage\/Theft Assistant/);
  await findText('What happened?');
});

test("Android's back button leaves the assistant from its first step", async () => {
  pressBackButton();

  expect(await findText('Full Dossier PDF')).toBeOnTheScreen();
});

test("Android's back button goes back one step", async () => {
  await tapButtons('Next');
  await findText('When was it?');

  pressBackButton();

  expect(await findText('What happened?')).toBeOnTheScreen();
});
