import '../support/mockPhoneLibraries';
import { screen } from '@testing-library/react-native';
import { launchWithBikes, tapButtons } from '../support/phoneSteps';

test('on iOS, the inner layer of an overlay fills the screen', async () => {
  await launchWithBikes([]);
  await tapButtons('Settings', /^Language/);

  expect(await screen.findByTestId('modal-surface')).toHaveStyle({ flex: 1 });
});
