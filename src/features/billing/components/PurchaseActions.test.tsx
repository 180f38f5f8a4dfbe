import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { FakeBilling } from '../../../../dev/FakeBilling';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { AppProviders } from '../../../app/AppProviders';
import { PurchaseActions } from './PurchaseActions';

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getPurchaseButton = () => screen.getByRole('button', { name: 'Continue with Pro' });

async function purchasePro(outcome) {
  const billing = Object.assign(new FakeBilling(), { outcome });
  const onActivated = jest.fn();
  render(
    <AppProviders {...await createTestRuntime({ billing })}>
      <PurchaseActions
        selectedTier="pro"
        price="$4.99"
        subscription={null}
        onActivated={onActivated}
      />
    </AppProviders>,
  );
  await advanceTime(50);
  fireEvent.press(getPurchaseButton());
  await advanceTime(50);
  return { onActivated };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('states the renewal terms beside the button', async () => {
  await purchasePro('cancel');

  expect(screen.getByText(/^Renews monthly at \$4.99. Cancel in/)).toBeOnTheScreen();
});

it('shows an error after a failed purchase', async () => {
  await purchasePro('fail');

  expect(screen.getByText(/The store isn’t responding/)).toBeOnTheScreen();
});

it('changes nothing after a cancelled purchase', async () => {
  const { onActivated } = await purchasePro('cancel');

  expect(getPurchaseButton()).toBeEnabled();
  expect(screen.root).toHaveTextContent(
    /^Renews .* Cancel in [\w ]+\.Continue with Pro\s*Restore purchases$/,
  );
  expect(onActivated).not.toHaveBeenCalled();
});

it('disables the button while the store does not respond', async () => {
  await purchasePro('hang');

  expect(getPurchaseButton()).toBeDisabled();
});

it('allows another attempt after the store times out', async () => {
  await purchasePro('hang');

  await advanceTime(30_000);

  expect(screen.getByText(/Still waiting for the store/)).toBeOnTheScreen();
  expect(getPurchaseButton()).toBeEnabled();
});
