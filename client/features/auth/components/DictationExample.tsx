import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { spacing } from '@/constants/theme';

const LINE_KINDS = ['labour', 'supply'] as const;

/** A dictated sentence above the quote lines that it gives. */
export function DictationExample() {
  const { t } = useTranslation('auth', { keyPrefix: 'example' });

  return (
    <View style={styles.container}>
      <GradientCard style={styles.transcript}>
        <Icon name="mic" tone="onPrimary" />
        <AppText variant="small" tone="onPrimary" style={styles.transcriptText}>
          {t('transcript')}
        </AppText>
      </GradientCard>
      <ListGroup style={styles.lines}>
        {LINE_KINDS.map((kind) => (
          <ListItem
            key={kind}
            title={t(`${kind}.label`)}
            subtitle={t(`${kind}.detail`)}
            trailing={
              <AppText variant="bodyStrong" tabular>
                {t(`${kind}.amount`)}
              </AppText>
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  transcript: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: spacing.xxl,
    paddingVertical: spacing.lg,
    borderBottomLeftRadius: spacing.xs,
  },
  transcriptText: { flex: 1 },
  lines: { marginLeft: spacing.xxl },
});
