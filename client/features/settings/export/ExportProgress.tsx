import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { ValueRow } from '@/components/ValueRow';
import { formatPercent } from '@/lib/format';

interface ExportProgressProps {
  progress: number;
}

export function ExportProgress({ progress }: ExportProgressProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  // A locked screen suspends the downloads.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <ValueRow label={t('progressTitle')} value={formatPercent(Math.round(progress * 100))} emphasized />
      <ProgressBar progress={progress} label={t('progressTitle')} />
      <AppText variant="small" tone="secondary">
        {t('progressHelp')}
      </AppText>
    </>
  );
}
