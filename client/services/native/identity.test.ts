import { createIdentityService } from './identity';

const mockAppleSignIn = jest.fn();
const mockGoogleSignIn = jest.fn();

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: () => mockAppleSignIn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: () => mockGoogleSignIn(),
  },
}));

beforeAll(() => {
  process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID = 'web-client-id';
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client-id';
});

test('returns the Apple identity token with its authorization code', async () => {
  mockAppleSignIn.mockResolvedValue({ identityToken: 'token', authorizationCode: 'code' });

  const credential = await createIdentityService().signIn('apple');

  expect(credential).toEqual({ provider: 'apple', identityToken: 'token', authorizationCode: 'code' });
});

test('returns null when the Apple sheet is cancelled', async () => {
  mockAppleSignIn.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await createIdentityService().signIn('apple')).toBeNull();
});

test('rejects on any other Apple error', async () => {
  mockAppleSignIn.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(createIdentityService().signIn('apple')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});

test('returns the Google identity token', async () => {
  mockGoogleSignIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

  const credential = await createIdentityService().signIn('google');

  expect(credential).toEqual({ provider: 'google', identityToken: 'token' });
});

test('returns null when the Google chooser is cancelled', async () => {
  mockGoogleSignIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await createIdentityService().signIn('google')).toBeNull();
});
