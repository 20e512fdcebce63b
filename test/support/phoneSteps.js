// Steps for tests that render the phone app. Import mockPhoneLibraries.js first.
import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { createDeviceFiles } from '../../device/files';
import { PhoneApp } from '../../index';
import { openStore } from '../../storage/recordStore';

export const WAIT_OPTIONS = { timeout: 60_000 };

export const findText = (text) => screen.findByText(text, {}, WAIT_OPTIONS);

export const readRecords = async (type) => (await openStore(createDeviceFiles())).getAll(type);

export async function tapButtons(...names) {
  for (const name of names) {
    // fireEventAsync would wait for the handler, which never ends while a picker is open.
    fireEvent.press(await screen.findByRole('button', { name }, WAIT_OPTIONS));
  }
}

export const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), text);

export function clearDocumentDirectory() {
  const { disk } = Paths.document;
  for (const path of disk.listChildPaths(disk.documentPath)) disk.deleteEntry(path);
}

/** Starts the app, under fake timers, on a store that holds only `bikes`. */
export async function launchWithBikes(bikes) {
  jest.useFakeTimers();
  clearDocumentDirectory();
  const store = await openStore(createDeviceFiles());
  await store.runTransaction(async (transaction) => {
    for (const bike of bikes) await transaction.put('bikes', bike);
  });
  render(<PhoneApp />);
}
