import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { SpringPressable } from '@/components/SpringPressable';
import { sizes, spacing } from '@/constants/theme';

import { formatDocumentNames } from './documentNames';
import type { Mention } from './missingMentions';
import type { DraftWarnings } from './useDraftWarnings';

interface ComplianceWarningsProps {
  warnings: DraftWarnings;
  clientId: string;
  onOpenSiteDetails: () => void;
}

/** Absent or expired documents and missing mentions, each with a shortcut to its fix. */
export function ComplianceWarnings({ warnings, clientId, onOpenSiteDetails }: ComplianceWarningsProps) {
  const { t } = useTranslation('sending');
  const navigation = useNavigation();
  const { hasNoDocuments, expiredDocuments, missingMentions } = warnings;
  const openDocuments = () => navigation.navigate('ComplianceDocuments');
  const shortcuts: Record<Mention, () => void> = {
    clientAddress: () => navigation.navigate('ClientForm', { clientId }),
    schedule: onOpenSiteDetails,
    wasteManagement: onOpenSiteDetails,
    companyContact: () => navigation.navigate('CompanyIdentity'),
    registration: () => navigation.navigate('CompanyIdentity'),
    insurer: openDocuments,
    mediator: () => navigation.navigate('QuoteSettings'),
  };

  return (
    <>
      {hasNoDocuments && (
        <Banner
          tone="warning"
          title={t('documentWarnings.missingTitle')}
          message={t('documentWarnings.missingMessage')}
          action={{ label: t('documentWarnings.missingAction'), onPress: openDocuments }}
        />
      )}
      {expiredDocuments.length > 0 && (
        <Banner
          tone="warning"
          title={t('documentWarnings.expiredTitle', { count: expiredDocuments.length })}
          message={formatDocumentNames(expiredDocuments)}
          action={{ label: t('documentWarnings.expiredAction'), onPress: openDocuments }}
        />
      )}
      {missingMentions.length > 0 && (
        <View style={styles.mentions}>
          <SectionTitle>{t('missingMentions.title')}</SectionTitle>
          <ListGroup>
            {missingMentions.map((mention) => (
              <SpringPressable
                key={mention}
                aria-label={t(`missingMentions.${mention}`)}
                onPress={shortcuts[mention]}
                style={styles.mention}
              >
                <Icon name="alert-circle" size={18} tone="warning" />
                <AppText variant="small" style={styles.label}>
                  {t(`missingMentions.${mention}`)}
                </AppText>
                <Icon name="chevron-right" tone="secondary" />
              </SpringPressable>
            ))}
          </ListGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  mentions: { gap: spacing.sm, marginTop: -spacing.sm },
  mention: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
