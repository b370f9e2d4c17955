import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import type { DraftLine } from '@/sync/draft';

import type { DraftWarnings } from './useDraftWarnings';

interface LineWarningsProps {
  warnings: DraftWarnings;
  onOpenLine: (line: DraftLine) => void;
}

/** The warnings that put the total in doubt. They go first in a sheet, before any control that issues the quote. */
export function LineWarnings({ warnings: { linesToReview, hasPendingDictation }, onOpenLine }: LineWarningsProps) {
  const { t } = useTranslation(['sending', 'documents']);
  const [firstLine] = linesToReview;

  return (
    <>
      {firstLine?.reviewReason && (
        <Banner
          tone="danger"
          icon="alert-triangle"
          title={t('review.title', { count: linesToReview.length })}
          message={t('review.line', {
            reason: t(`documents:line.reviewReasons.${firstLine.reviewReason}`),
            label: firstLine.label,
          })}
          action={{ label: t('review.action'), onPress: () => onOpenLine(firstLine) }}
        />
      )}
      {hasPendingDictation && (
        <Banner
          tone="danger"
          icon="mic"
          title={t('review.pendingDictationTitle')}
          message={t('review.pendingDictationMessage')}
        />
      )}
    </>
  );
}
