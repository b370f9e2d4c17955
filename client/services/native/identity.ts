import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';

import type { IdentityCredential, IdentityService } from '../types';
import { requireVariable } from './config';
import { getErrorCode } from './errorCode';

async function signInWithApple(): Promise<IdentityCredential | null> {
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { provider: 'apple', identityToken, authorizationCode };
  } catch (error) {
    if (getErrorCode(error) === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

async function signInWithGoogle(): Promise<IdentityCredential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // The API issues its own session. Ending Google's shows the account chooser again at the next sign-in.
  await GoogleSignin.signOut();
  if (!response.data.idToken) {
    throw new Error('Google returned no idToken: check EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID');
  }
  return { provider: 'google', identityToken: response.data.idToken };
}

export function createIdentityService(): IdentityService {
  GoogleSignin.configure({
    webClientId: requireVariable('EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
    iosClientId: requireVariable('EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID', process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  });
  return {
    signIn: (provider) => (provider === 'apple' ? signInWithApple() : signInWithGoogle()),
  };
}
