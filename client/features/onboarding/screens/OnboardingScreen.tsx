import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');

  return <StackPage title={t('title')} leftAction="none" />;
}
