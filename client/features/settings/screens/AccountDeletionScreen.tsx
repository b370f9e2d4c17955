import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { useConfirm } from '@/components/ConfirmDialog';
import { OnlineActionFooter } from '@/components/OnlineActionFooter';
import { StackPage } from '@/components/StackPage';
import { spacing } from '@/constants/theme';
import { useOpenSubscriptionManagement } from '@/features/billing/purchases';
import type { RootScreenProps } from '@/navigation/routes';
import { useApi, useCompany, useSession } from '@/session';

export function AccountDeletionScreen({ navigation }: RootScreenProps<'AccountDeletion'>) {
  const { t } = useTranslation(['settings', 'billing']);
  const api = useApi();
  const { signOut } = useSession();
  const company = useCompany();
  const confirm = useConfirm();
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const deletion = useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/account')),
    onSuccess: signOut,
  });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle', { companyName: company.name }),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      deletion.mutate();
    }
  }

  return (
    <StackPage
      title={t('deletion.title')}
      footer={
        <OnlineActionFooter
          label={t('deletion.title')}
          variant="destructive"
          errorMessage={deletion.error && getErrorMessage(deletion.error)}
          loading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <View style={styles.introduction}>
        <AppText variant="title" role="heading">
          {t('deletion.heading')}
        </AppText>
        <AppText tone="secondary">{t('deletion.message')}</AppText>
      </View>
      <Banner
        tone="warning"
        icon="archive"
        title={t('deletion.retentionTitle')}
        message={t('deletion.retentionMessage')}
        action={{ label: t('export.title'), onPress: () => navigation.navigate('DataExport') }}
      />
      <Banner
        icon="credit-card"
        title={t('deletion.subscriptionTitle')}
        message={t('deletion.subscriptionMessage')}
        action={{ label: t('billing:status.manageLabel'), onPress: openSubscriptionManagement }}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
