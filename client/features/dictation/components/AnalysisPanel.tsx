import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTheme } from '@/hooks/useTheme';

import { ControlPanel } from './ControlPanel';

export function AnalysisPanel() {
  const { t } = useTranslation('dictation', { keyPrefix: 'analysis' });
  const { colors } = useTheme();

  return (
    <ControlPanel>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <AppText variant="title" role="heading" aria-live="polite">
        {t('title')}
      </AppText>
      <AppText variant="small" tone="secondary" align="center">
        {t('message')}
      </AppText>
    </ControlPanel>
  );
}
