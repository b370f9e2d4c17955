import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { formatShortDate, getParisDate } from '@/lib/dates';

import type { ComplianceDocument, DocumentType } from './documentTypes';

interface DocumentRowProps {
  type: DocumentType;
  icon: IconName;
  document: ComplianceDocument | undefined;
  onPress: () => void;
}

export function DocumentRow({ type, icon, document, onPress }: DocumentRowProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'documents' });
  const name = t(`types.${type}.name`);

  if (!document) {
    return (
      <ListItem
        icon={icon}
        iconTone="neutral"
        title={name}
        subtitle={t(`types.${type}.detail`)}
        accessibilityLabel={t('add', { name })}
        trailing={<Icon name="plus-circle" tone="accent" />}
        chevron={false}
        onPress={onPress}
      />
    );
  }

  const { expiresAt, isExpired, uploadedAt } = document;
  const subtitle = expiresAt
    ? t(isExpired ? 'expiredOn' : 'validUntil', { date: formatShortDate(expiresAt) })
    : t('uploadedOn', { date: formatShortDate(getParisDate(uploadedAt)) });

  return (
    <ListItem
      icon={isExpired ? 'alert-triangle' : 'check'}
      iconTone={isExpired ? 'danger' : 'success'}
      title={name}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}
