import '../support/mockPhoneLibraries';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { PhoneApp } from '../../index';

const WAIT_OPTIONS = { timeout: 60_000 };

const findButton = (name) => screen.findByRole('button', { name }, WAIT_OPTIONS);
const tapButton = async (name) => fireEventAsync.press(await findButton(name));
const fillField = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label, {}, WAIT_OPTIONS), text);

test('the phone entry charts a logged service', async () => {
  jest.useFakeTimers();
  render(<PhoneApp />);
  await tapButton('Add bike');
  await fillField('Name', 'Commuter');
  await tapButton('Save');
  await tapButton(/Service cost/);
  await tapButton('Add service');
  await fillField('Date', '2025-03-01');
  await fillField('Cost', '€ 48,90');
  await tapButton('Save');

  expect(await screen.findByLabelText('2025: €48.90', {}, WAIT_OPTIONS)).toBeOnTheScreen();
});
