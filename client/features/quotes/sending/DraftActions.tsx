import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { useToast } from '@/components/Toast';
import { spacing } from '@/constants/theme';
import { IdentitySheet } from '@/features/settings/components/IdentitySheet';
import { useIsOnline } from '@/hooks/useIsOnline';

import { EditorSheet, type SheetRequest } from '../editor/EditorSheet';
import { getPdfPreviewParams } from '../pdfPreviewParams';
import { useQuoteCommands, type QuoteView } from '../queries';
import { IssueSheet } from './IssueSheet';
import { hasWarnings, useDraftWarnings } from './useDraftWarnings';
import { useIssueRequirements, type IssueMethod } from './useIssueRequirements';
import { useOpenSignature } from './useOpenSignature';

const MIN_WIDTH_WITH_ICONS = 360;

interface DraftActionsProps {
  quote: QuoteView;
  /** The method whose sheet is open. The editor holds it, so that it stays mounted until the result is dismissed. */
  issueMethod: IssueMethod | null;
  onIssueMethodChange: (method: IssueMethod | null) => void;
}

export function DraftActions({ quote, issueMethod, onIssueMethodChange }: DraftActionsProps) {
  const { t } = useTranslation('sending', { keyPrefix: 'actions' });
  const navigation = useNavigation();
  const showToast = useToast();
  const { width, fontScale } = useWindowDimensions();
  const { syncQuote } = useQuoteCommands();
  const previewSync = useMutation({ mutationFn: syncQuote });
  const warnings = useDraftWarnings(quote);
  const [editorSheet, setEditorSheet] = useState<SheetRequest | null>(null);
  const { openSignature, isOpeningSignature } = useOpenSignature(quote.id, () => onIssueMethodChange('send'));
  const isOnline = useIsOnline();
  const { checkRequirements, identitySheetProps } = useIssueRequirements(quote, {
    onOpenEditorSheet: setEditorSheet,
    onReady(method) {
      // Offline, `openSignature` leads to the send sheet, which has the same warnings.
      if (method === 'send' || (isOnline && hasWarnings(warnings))) {
        onIssueMethodChange(method);
      } else {
        openSignature();
      }
    },
  });
  const showIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;

  function openPreview() {
    previewSync.mutate(quote.id, {
      onSuccess: (syncedQuote) => navigation.navigate('PdfPreview', getPdfPreviewParams(syncedQuote)),
      onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
    });
  }

  return (
    <View style={styles.actions}>
      <Button
        label={t('preview')}
        variant="outline"
        loading={previewSync.isPending}
        onPress={openPreview}
        style={styles.button}
      />
      <Button
        label={t('sign')}
        icon={showIcons ? 'edit-3' : undefined}
        variant="outline"
        loading={isOpeningSignature}
        disabled={!quote.isEditable}
        onPress={() => checkRequirements('sign')}
        style={styles.button}
      />
      <Button
        label={t('send')}
        icon={showIcons ? 'send' : undefined}
        disabled={!quote.isEditable}
        onPress={() => checkRequirements('send')}
        style={styles.button}
      />
      <IdentitySheet {...identitySheetProps} />
      {editorSheet && <EditorSheet request={editorSheet} quote={quote} onClose={() => setEditorSheet(null)} />}
      {issueMethod && quote.client && !editorSheet && (
        <IssueSheet
          method={issueMethod}
          quote={quote}
          client={quote.client}
          warnings={warnings}
          onOpenEditorSheet={setEditorSheet}
          onSign={openSignature}
          onClose={() => onIssueMethodChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
