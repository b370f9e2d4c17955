import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { hasErrorCode } from '@/api/errors';
import type { Quote, Schemas } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormFields';
import { Icon } from '@/components/Icon';
import { OnlineActionFooter } from '@/components/OnlineActionFooter';
import { SectionTitle } from '@/components/SectionTitle';
import { StackPage } from '@/components/StackPage';
import { spacing } from '@/constants/theme';
import { useIssuingAction } from '@/features/quotes/sending/useIssuingAction';
import { useQuoteMutation } from '@/features/quotes/useQuoteMutation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { i18n } from '@/i18n';
import { createTextSchema } from '@/lib/fieldSchemas';
import { formatMoney } from '@/lib/format';
import { useApi } from '@/session';

import { QuoteOverview } from './QuoteOverview';
import { SignatureField } from './SignatureField';

const signatureSchema = z.object({
  signerName: createTextSchema(200),
  imageBase64: z.string().min(1, i18n.t('signature:pad.required')),
});

function getFailureMessage(error: Error): string {
  return hasErrorCode(error, 'network_error') ? i18n.t('signature:networkFailure') : getErrorMessage(error);
}

interface SignatureFormProps {
  quote: Quote;
  approval: Schemas['ApprovalStatementsRead'];
}

export function SignatureForm({ quote, approval }: SignatureFormProps) {
  const { id, revision, client } = quote;
  const { t } = useTranslation('signature');
  const api = useApi();
  const runIssuingAction = useIssuingAction(quote.status);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(signatureSchema),
    // A business signs through a person, whose name is unknown.
    defaultValues: { signerName: client?.kind === 'person' ? client.name : '', imageBase64: '' },
  });
  const drawing = useController({ control, name: 'imageBase64' });
  const {
    mutate: signQuote,
    isPending,
    error,
  } = useQuoteMutation((signature: z.output<typeof signatureSchema>) =>
    runIssuingAction(() =>
      unwrapResponse(
        api.POST('/quotes/{id}/signature', { params: { path: { id } }, body: { ...signature, revision } }),
      ),
    ),
  );
  useUnsavedChangesGuard(formState.isDirty);

  function submitForm() {
    Keyboard.dismiss();
    void handleSubmit(
      (signature) => signQuote(signature),
      // The fields end the page, which is taller once their errors are laid out.
      () => void requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd()),
    )();
  }

  return (
    <StackPage
      title={t('title')}
      leftAction="close"
      scrollViewRef={scrollViewRef}
      scrollEnabled={!isDrawing}
      footer={
        <OnlineActionFooter
          label={t('submit', { amount: formatMoney(quote.totalTTC) })}
          icon="check"
          loading={isPending}
          errorMessage={error && getFailureMessage(error)}
          onPress={submitForm}
        />
      }
    >
      <QuoteOverview quote={quote} />
      <SectionTitle>{t('statements')}</SectionTitle>
      <Card style={styles.statements}>
        {approval.statements.map((statement) => (
          <View key={statement} style={styles.statement}>
            <Icon name="check" tone="success" />
            <AppText variant="small" style={styles.statementText}>
              {statement}
            </AppText>
          </View>
        ))}
        {approval.withdrawalNotice ? (
          <AppText variant="caption" tone="secondary">
            {approval.withdrawalNotice}
          </AppText>
        ) : null}
      </Card>
      <View style={styles.approval}>
        <AppText variant="title" role="heading">
          {t('approval')}
        </AppText>
        <FormTextField
          control={control}
          name="signerName"
          label={t('signerName')}
          placeholder={t('signerNamePlaceholder')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <SignatureField
          error={drawing.fieldState.error?.message}
          onChange={(imageBase64) => drawing.field.onChange(imageBase64 ?? '')}
          onDrawingChange={setIsDrawing}
        />
      </View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  approval: { gap: spacing.lg, marginTop: spacing.lg },
  statements: { gap: spacing.md },
  statement: { flexDirection: 'row', gap: spacing.sm },
  statementText: { flex: 1 },
});
