import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { spacing } from '@/constants/theme';
import type { DraftLine } from '@/sync/draft';

interface LineReviewNotesProps {
  line: DraftLine;
}

/** The dictated words behind a line, and why it needs a review. */
export function LineReviewNotes({ line: { sourceText, reviewReason } }: LineReviewNotesProps) {
  const { t } = useTranslation('editor');

  if (!sourceText && !reviewReason) {
    return null;
  }
  return (
    <View style={styles.notes}>
      {sourceText ? (
        <Banner tone="neutral" icon="mic" message={t('lineSheet.sourceText', { text: sourceText })} />
      ) : null}
      {reviewReason && (
        <Banner tone="warning" icon="alert-circle" message={t(`lineSheet.reviewReasons.${reviewReason}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm },
});
