import { useRoute } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';
import type { RootScreenProps } from '@/navigation/routes';

/** Tells what the user opened the screen for. */
export function useDictationMode(): 'newQuote' | 'continuation' | 'existing' {
  const { params } = useRoute<RootScreenProps<'Dictation'>['route']>();
  if (params?.dictationId) {
    return 'existing';
  }
  return params?.quoteId ? 'continuation' : 'newQuote';
}

/** Gives every state of the screen the same header. */
export function DictationPage(pageProps: ComponentProps<typeof StackPage>) {
  const { t } = useTranslation('dictation');

  return <StackPage title={t(`titles.${useDictationMode()}`)} leftAction="close" {...pageProps} />;
}
