import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { spacing } from '@/constants/theme';

/** The empty state. It is compact so that the trade's usual items show under it. */
export function LibraryIntroCard() {
  const { t } = useTranslation('library');

  return (
    <GradientCard style={styles.card}>
      <AppText variant="title" tone="onPrimary" role="heading">
        {t('empty.title')}
      </AppText>
      <AppText variant="small" tone="onPrimary">
        {t('empty.message')}
      </AppText>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
