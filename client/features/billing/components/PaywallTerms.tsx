import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/services';

import { useRestorePurchases } from '../purchases';

/** What the stores require beside a subscription offer. */
export function PaywallTerms() {
  const { t } = useTranslation('billing');
  const { termsUrl, privacyUrl } = useServices().config;
  const openUrl = useOpenUrl();
  const restoration = useRestorePurchases();

  return (
    <View>
      <AppText variant="caption" tone="secondary" align="center">
        {t('paywall.renewalTerms')}
      </AppText>
      <Button
        label={t('restore')}
        variant="text"
        size="small"
        loading={restoration.isPending}
        onPress={() => restoration.mutate()}
      />
      <View style={styles.links}>
        <Button label={t('paywall.terms')} variant="text" size="small" onPress={() => openUrl(termsUrl)} />
        <Button label={t('paywall.privacy')} variant="text" size="small" onPress={() => openUrl(privacyUrl)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
