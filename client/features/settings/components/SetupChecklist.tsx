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
import { IdentitySheet } from './IdentitySheet';
import { ProgressRing } from './ProgressRing';

/** One row that opens the list of what is left to set up. Renders nothing once it is complete or dismissed. */
export function SetupChecklist() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const company = useCompany();
  const { data: documents } = useComplianceDocuments();
  const { isDismissed, dismissChecklist } = useChecklistDismissal();
  const [visibleSheet, setVisibleSheet] = useState<'steps' | 'identity' | null>(null);
  const closeSheet = () => setVisibleSheet(null);

  if (isDismissed !== false || !documents) {
    return null;
  }

  const steps = [
    {
      id: 'identity',
      icon: 'briefcase',
      onPress: () => setVisibleSheet('identity'),
      isDone: company.missingIdentityFields.length === 0,
    },
    {
      id: 'documents',
      icon: 'shield',
      onPress: () => navigation.navigate('ComplianceDocuments'),
      isDone: documents.length > 0,
    },
    {
      id: 'iban',
      icon: 'credit-card',
      onPress: () => navigation.navigate('PaymentSettings'),
      isDone: company.iban !== null,
    },
    {
      id: 'mediator',
      icon: 'file-text',
      onPress: () => navigation.navigate('QuoteSettings'),
      isDone: company.mediatorName !== '',
    },
    {
      id: 'logo',
      icon: 'image',
      onPress: () => navigation.navigate('CompanyIdentity'),
      isDone: company.logoFileId !== null,
    },
  ] as const;
  const actions = steps
    .filter(({ isDone }) => !isDone)
    .map(({ id, icon, onPress }) => ({
      icon,
      label: t(`checklist.steps.${id}.name`),
      description: t(`checklist.steps.${id}.detail`),
      onPress,
    }));
  const doneCount = steps.length - actions.length;

  if (actions.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <SpringPressable onPress={() => setVisibleSheet('steps')} style={styles.summary}>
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
        visible={visibleSheet === 'steps'}
        onClose={closeSheet}
        title={t('checklist.title')}
        actions={actions}
      />
      <IdentitySheet visible={visibleSheet === 'identity'} onClose={closeSheet} onSaved={closeSheet} />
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
