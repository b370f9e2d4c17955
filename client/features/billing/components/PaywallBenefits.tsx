import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/constants/theme';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useEntitlement } from '@/session';

const BENEFITS = ['quotes', 'signature', 'invoices', 'documents'] as const;

export function PaywallBenefits() {
  const { t } = useTranslation('billing', { keyPrefix: 'paywall' });
  const { data: entitlement } = useEntitlement();
  const isCompact = useIsCompactHeight();

  return (
    <>
      <View style={styles.heading}>
        {!isCompact && <BrandMark size={56} />}
        <AppText variant={isCompact ? 'title' : 'pageTitle'} role="heading" align="center">
          {t('title')}
        </AppText>
        <AppText variant={isCompact ? 'small' : 'body'} tone="secondary" align="center">
          {t(entitlement?.state === 'expired' ? 'expiredSubtitle' : 'subtitle')}
        </AppText>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <IconTile icon="check" tone="success" size={24} iconSize={14} round />
            <AppText variant={isCompact ? 'small' : 'body'} style={styles.benefitText}>
              {t(`benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  benefits: { alignSelf: 'center', gap: spacing.md, maxWidth: '100%' },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
});
