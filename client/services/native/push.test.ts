import { createPushService } from './push';

let mockLastResponse: unknown = null;

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

beforeEach(() => {
  mockLastResponse = { notification: { request: { content: { data: { quoteId: 'quote-1' } } } } };
});

test('delivers the tap that launched the app', () => {
  const listener = jest.fn();

  createPushService().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ quoteId: 'quote-1' });
});

test('does not deliver the launch tap to a later subscription', () => {
  const push = createPushService();
  push.subscribeToTaps(jest.fn());
  const listener = jest.fn();

  push.subscribeToTaps(listener);

  expect(listener).not.toHaveBeenCalled();
});
