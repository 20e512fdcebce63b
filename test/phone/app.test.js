import '../support/mockPhoneLibraries';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { PhoneApp } from '../../index';
import { clearDocumentDirectory, fillField, findText, WAIT_OPTIONS } from '../support/phoneSteps';

const { disk } = Paths.document;
const initialFreeBytes = disk.freeBytes;

const tapLabel = async (label) =>
  fireEventAsync.press(await screen.findByLabelText(label, {}, WAIT_OPTIONS));

async function submitNewBike(name) {
  await tapLabel('Add bike');
  await fillField('Name', name);
  await tapLabel('Save');
}

async function addBikeAndQuit(name) {
  await submitNewBike(name);
  await findText('Next: add the frame number');
  screen.unmount();
}

function damageFiles(pathPattern) {
  const paths = [...disk.entries.keys()].filter((path) => pathPattern.test(path));
  for (const path of paths) disk.writeFile(path, Buffer.from('[{"id":'));
}

beforeEach(() => {
  jest.useFakeTimers();
  clearDocumentDirectory();
  disk.freeBytes = initialFreeBytes;
  render(<PhoneApp />);
});

test('the phone entry saves a bike that the next launch shows', async () => {
  await addBikeAndQuit('Commuter');
  render(<PhoneApp />);

  expect(await findText('Commuter')).toBeOnTheScreen();
});

test('on a full disk a toast says why, and no bike is made', async () => {
  await findText('Add your first bike');
  disk.freeBytes = 0;
  await submitNewBike('Commuter');
  expect(await findText(/^Storage is full/)).toBeOnTheScreen();
  screen.unmount();
  render(<PhoneApp />);

  expect(await findText('Add your first bike')).toBeOnTheScreen();
});

test('a damaged file falls back to its last good copy and says so', async () => {
  await addBikeAndQuit('Commuter');
  damageFiles(/bikes-\d+\.json$/);
  render(<PhoneApp />);
  expect(await findText('Records recovered')).toBeOnTheScreen();
  await tapLabel('Close');

  expect(await findText('Commuter')).toBeOnTheScreen();
});

describe('with a store damaged beyond recovery', () => {
  beforeEach(async () => {
    await addBikeAndQuit('Commuter');
    damageFiles(/\/records\/./);
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    render(<PhoneApp />);
  });

  afterEach(() => jest.restoreAllMocks());

  test('the error screen shows instead of an empty Garage', async () => {
    expect(await findText(/^Your records are damaged/)).toBeOnTheScreen();
    expect(screen.queryByText('Add your first bike')).toBeNull();
  });

  test('the owner can set the files aside and start again', async () => {
    await tapLabel('Start with an empty garage');
    await tapLabel('Set aside and start');

    expect(await findText('Add your first bike')).toBeOnTheScreen();
  });
});

test('without an endpoint, the cloud scan switch says why it is off', async () => {
  await tapLabel('Settings');

  expect(await findText(/no cloud scan service set up/)).toBeOnTheScreen();
});
