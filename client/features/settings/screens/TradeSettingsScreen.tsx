import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/Banner';
import { FieldLayout } from '@/components/FieldLayout';
import { FormVatRatePicker } from '@/components/FormFields';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { Sheet } from '@/components/Sheet';
import { useCompany, useTrades } from '@/session';

import { tradeSettingsSchema } from '../companySchemas';
import { CompanyFormPage } from '../components/CompanyFormPage';
import { TradeIcon } from '../components/TradeIcon';
import { TradePicker } from '../components/TradePicker';
import { getTradeName } from '../trades';
import { useCompanyForm } from '../useCompanyForm';

export function TradeSettingsScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'trade' });
  const company = useCompany();
  const { data: trades } = useTrades();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { form, submitForm } = useCompanyForm({
    schema: tradeSettingsSchema,
    defaultValues: { trade: company.trade, defaultVatRate: company.defaultVatRate },
  });
  const trade = useWatch({ control: form.control, name: 'trade' });

  function selectTrade(selectedTrade: Schemas['TradeCode']) {
    const vatRate = trades?.find(({ code }) => code === selectedTrade)?.defaultVatRate;
    if (vatRate && selectedTrade !== trade) {
      form.setValue('defaultVatRate', vatRate, { shouldDirty: true });
    }
    form.setValue('trade', selectedTrade, { shouldDirty: true });
    setIsPickerVisible(false);
  }

  return (
    <CompanyFormPage title={t('title')} form={form} submitForm={submitForm}>
      <FieldLayout label={t('label')} help={t('help')}>
        <ListGroup>
          <ListItem
            title={getTradeName(trade)}
            subtitle={t('change')}
            leading={<TradeIcon trade={trade} />}
            onPress={() => setIsPickerVisible(true)}
          />
        </ListGroup>
      </FieldLayout>
      <FormVatRatePicker control={form.control} name="defaultVatRate" label={t('defaultVatRate')} />
      {company.vatExempt && <Banner message={t('exemptNotice')} />}
      <Sheet visible={isPickerVisible} onClose={() => setIsPickerVisible(false)} title={t('label')} fullHeight>
        <TradePicker value={trade} onChange={selectTrade} />
      </Sheet>
    </CompanyFormPage>
  );
}
