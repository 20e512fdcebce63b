import '../support/mockPhoneLibraries';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { PhoneApp } from '../../index';
import { fillField, WAIT_OPTIONS } from '../support/phoneSteps';

const findButton = (name) => screen.findByRole('button', { name }, WAIT_OPTIONS);
const tapButton = async (name) => fireEventAsync.press(await findButton(name));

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
