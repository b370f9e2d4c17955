import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { formatPercent } from '@/lib/format';
import { useCompany, useComplianceDocuments } from '@/session';

import { DOCUMENT_TYPES } from '../documents/documentTypes';
import { getTradeName } from '../trades';
import { TradeIcon } from './TradeIcon';

export function CompanyMenu() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const company = useCompany();
  const { data: documents } = useComplianceDocuments();
  const expiredCount = documents?.filter(({ isExpired }) => isExpired).length ?? 0;
  const incompleteChip = <Chip tone="warning" label={t('menu.incomplete')} />;

  return (
    <ListGroup>
      <ListItem
        icon="briefcase"
        title={company.name}
        subtitle={t('menu.identityDetail')}
        trailing={company.missingIdentityFields.length > 0 && incompleteChip}
        onPress={() => navigation.navigate('CompanyIdentity')}
      />
      <ListItem
        icon="shield"
        title={t('documents.title')}
        subtitle={
          documents && t('menu.documentCount', { documentCount: documents.length, typeCount: DOCUMENT_TYPES.length })
        }
        trailing={expiredCount > 0 && <Chip tone="danger" label={t('menu.expiredCount', { count: expiredCount })} />}
        onPress={() => navigation.navigate('ComplianceDocuments')}
      />
      <ListItem
        icon="credit-card"
        title={t('payment.title')}
        subtitle={company.iban ? t('menu.paymentDetail', { count: company.paymentTermsDays }) : t('menu.missingIban')}
        trailing={!company.iban && incompleteChip}
        onPress={() => navigation.navigate('PaymentSettings')}
      />
      <ListItem
        icon="file-text"
        title={t('quote.title')}
        subtitle={t('menu.quoteDetail')}
        onPress={() => navigation.navigate('QuoteSettings')}
      />
      <ListItem
        leading={<TradeIcon trade={company.trade} />}
        title={t('trade.title')}
        subtitle={t(company.vatExempt ? 'menu.exemptTradeDetail' : 'menu.tradeDetail', {
          trade: getTradeName(company.trade),
          vatRate: formatPercent(company.defaultVatRate),
        })}
        onPress={() => navigation.navigate('TradeSettings')}
      />
    </ListGroup>
  );
}
