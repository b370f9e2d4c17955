import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionMenuSheet } from '@/components/ActionMenuSheet';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { SpringPressable } from '@/components/SpringPressable';
import { spacing } from '@/constants/theme';
import { useCompany, useComplianceDocuments } from '@/session';

import { useChecklistDismissal } from '../useChecklistDismissal';
import { ProgressRing } from './ProgressRing';

/** One row that opens the list of what is left to set up. Renders nothing once it is complete or dismissed. */
export function SetupChecklist() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const company = useCompany();
  const { data: documents } = useComplianceDocuments();
  const { isDismissed, dismissChecklist } = useChecklistDismissal();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (isDismissed !== false || !documents) {
    return null;
  }

  const steps = [
    { id: 'identity', icon: 'briefcase', route: 'CompanyIdentity', isDone: company.missingIdentityFields.length === 0 },
    { id: 'documents', icon: 'shield', route: 'ComplianceDocuments', isDone: documents.length > 0 },
    { id: 'iban', icon: 'credit-card', route: 'PaymentSettings', isDone: company.iban !== null },
    { id: 'mediator', icon: 'file-text', route: 'QuoteSettings', isDone: company.mediatorName !== '' },
    { id: 'logo', icon: 'image', route: 'CompanyIdentity', isDone: company.logoFileId !== null },
  ] as const;
  const actions = steps
    .filter(({ isDone }) => !isDone)
    .map(({ id, icon, route }) => ({
      icon,
      label: t(`checklist.steps.${id}.name`),
      description: t(`checklist.steps.${id}.detail`),
      onPress: () => navigation.navigate(route),
    }));
  const doneCount = steps.length - actions.length;

  if (actions.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <SpringPressable onPress={() => setIsSheetVisible(true)} style={styles.summary}>
        <ProgressRing
          progress={doneCount / steps.length}
          label={t('checklist.progress', { doneCount, stepCount: steps.length })}
        />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t('checklist.title')}</AppText>
          <AppText variant="small" tone="secondary" numberOfLines={1}>
            {actions.map(({ label }) => label).join(' · ')}
          </AppText>
        </View>
      </SpringPressable>
      <IconButton icon="x" iconSize={18} tone="secondary" label={t('checklist.dismiss')} onPress={dismissChecklist} />
      <ActionMenuSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('checklist.title')}
        actions={actions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
});
