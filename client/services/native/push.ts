import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushData, PushService } from '../types';
import { toPermissionStatus } from './permission';

/** The channel that Expo's push service uses for a message without a `channelId`. */
const ANDROID_CHANNEL_ID = 'default';

function getPushData(notification: Notifications.Notification): PushData {
  return notification.request.content.data ?? {};
}

/** Android shows the permission prompt, and notifications as banners, only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Réponses de vos clients',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export function createPushService(): PushService {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannel();
      return toPermissionStatus(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      await createAndroidChannel();
      const { data } = await Notifications.getExpoPushTokenAsync();
      return data;
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscription would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(getPushData(response.notification));
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    subscribeToNotifications(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(getPushData(notification)),
      );
      return () => subscription.remove();
    },
  };
}
