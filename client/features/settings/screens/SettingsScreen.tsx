import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import { TabPage } from '@/components/TabPage';
import { spacing } from '@/constants/theme';
import { SubscriptionCard } from '@/features/billing/components/SubscriptionCard';
import { useRestorePurchases } from '@/features/billing/purchases';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { useServices } from '@/services';

import { CompanyMenu } from '../components/CompanyMenu';
import { useConfirmSignOut } from '../useConfirmSignOut';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'billing']);
  const navigation = useNavigation();
  const { privacyUrl, termsUrl } = useServices().config;
  const openUrl = useOpenUrl();
  const restoration = useRestorePurchases();
  const confirmSignOut = useConfirmSignOut();

  return (
    <TabPage title={t('title')}>
      <SubscriptionCard />

      <SectionTitle>{t('menu.companySection')}</SectionTitle>
      <CompanyMenu />

      <SectionTitle>{t('menu.accountSection')}</SectionTitle>
      <ListGroup>
        <ListItem
          icon="download"
          title={t('export.title')}
          subtitle={t('menu.exportDetail')}
          onPress={() => navigation.navigate('DataExport')}
        />
        <ListItem
          icon="refresh-cw"
          title={t('billing:restore')}
          subtitle={t('menu.restoreDetail')}
          trailing={restoration.isPending && <ActivityIndicator />}
          chevron={false}
          disabled={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
      </ListGroup>

      <SectionTitle>{t('menu.aboutSection')}</SectionTitle>
      <ListGroup>
        <ListItem icon="lock" title={t('menu.privacy')} onPress={() => openUrl(privacyUrl)} />
        <ListItem icon="info" title={t('menu.terms')} onPress={() => openUrl(termsUrl)} />
      </ListGroup>

      <ListGroup style={styles.sessionGroup}>
        <ListItem
          icon="log-out"
          iconTone="neutral"
          title={t('signOut.action')}
          chevron={false}
          onPress={confirmSignOut}
        />
        <ListItem
          icon="trash-2"
          title={t('deletion.title')}
          destructive
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </ListGroup>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  sessionGroup: { marginTop: spacing.lg },
});
