import { screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import { Button } from '@/components/Button';
import { setUpAccount } from '@test/account';
import { pressButton } from '@test/interactions';
import { renderSignedIn } from '@test/render';

import { useEntitledAction } from './useEntitledAction';

const PAYMENT_REQUIRED = new ApiError({ status: 402, code: 'subscription_required', fieldErrors: [] });

async function runAction(action: () => Promise<string>) {
  const onSettled = jest.fn();
  function ActionButton() {
    const runEntitledAction = useEntitledAction();
    return <Button label="Action" onPress={() => runEntitledAction(action).then(onSettled, onSettled)} />;
  }
  const { services } = await setUpAccount();
  await renderSignedIn(<ActionButton />, services);
  await pressButton('Action');
  return onSettled;
}

test('an entitled user gets the result of the action', async () => {
  const onSettled = await runAction(async () => 'sent');

  await waitFor(() => expect(onSettled).toHaveBeenCalledWith('sent'));
});

test('an error other than a 402 is passed on', async () => {
  const error = new Error('fetch failed');

  const onSettled = await runAction(() => Promise.reject(error));

  await waitFor(() => expect(onSettled).toHaveBeenCalledWith(error));
});

test('an action refused with a 402 runs again after a purchase', async () => {
  const onSettled = await runAction(jest.fn().mockRejectedValueOnce(PAYMENT_REQUIRED).mockResolvedValue('sent'));

  await pressButton(/S’abonner/);
  await pressButton('Continuer');

  await waitFor(() => expect(onSettled).toHaveBeenCalledWith('sent'));
});

test('closing the paywall abandons the action', async () => {
  const action = jest.fn().mockRejectedValue(PAYMENT_REQUIRED);
  const onSettled = await runAction(action);
  await screen.findByText('Passez à Aussitôt Pro');

  await pressButton('Fermer');

  await waitFor(() => expect(onSettled).toHaveBeenCalledWith(undefined));
  expect(action).toHaveBeenCalledTimes(1);
});
