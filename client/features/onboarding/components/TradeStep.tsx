import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { unwrapResponse } from '@/api/client';
import { setServerErrors } from '@/api/errorMessages';
import { queryKeys } from '@/api/queryKeys';
import type { Schemas } from '@/api/types';
import { OnlineActionFooter } from '@/components/OnlineActionFooter';
import { TradePicker } from '@/features/settings/components/TradePicker';
import { useBackHandler } from '@/hooks/useBackHandler';
import { i18n } from '@/i18n';
import { useApi } from '@/session';

import { OnboardingStep } from './OnboardingStep';

const schema = z.object({ trade: z.custom<Schemas['TradeCode']>(Boolean, i18n.t('onboarding:trade.required')) });

interface TradeStepProps {
  companyName: string;
  onBack: () => void;
}

export function TradeStep({ companyName, onBack }: TradeStepProps) {
  const { t } = useTranslation('onboarding');
  const api = useApi();
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(schema) });
  const { field } = useController({ control: form.control, name: 'trade' });
  const { errors, isSubmitting } = form.formState;
  useBackHandler(onBack);

  const createCompany = form.handleSubmit(async ({ trade }) => {
    try {
      const company = await unwrapResponse(api.POST('/company', { body: { name: companyName, trade } }));
      queryClient.setQueryData(queryKeys.company, company);
    } catch (error) {
      // The company exists if only the response was lost, or if another phone created it.
      void queryClient.invalidateQueries({ queryKey: queryKeys.company });
      setServerErrors(form, error);
    }
  });

  return (
    <OnboardingStep
      stepNumber={2}
      title={t('trade.title')}
      message={t('trade.message')}
      onBack={onBack}
      footer={
        <OnlineActionFooter
          label={t('trade.submit')}
          icon="mic"
          errorMessage={(errors.trade ?? errors.root)?.message}
          loading={isSubmitting}
          onPress={() => createCompany()}
        />
      }
    >
      <TradePicker value={field.value} onChange={field.onChange} />
    </OnboardingStep>
  );
}
