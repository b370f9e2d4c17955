import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import { useServices } from '@/services';

/** Returns a function that opens an address in another app, and shows a toast when no app handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { linking } = useServices();
  const showToast = useToast();

  return (url) => linking.openUrl(url).catch(() => showToast({ message: t('states.linkFailure'), tone: 'danger' }));
}
