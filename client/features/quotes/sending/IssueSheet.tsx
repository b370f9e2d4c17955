import { useTranslation } from 'react-i18next';

import type { Client } from '@/api/types';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';

import type { SheetRequest } from '../editor/EditorSheet';
import type { QuoteView } from '../queries';
import { ComplianceWarnings } from './ComplianceWarnings';
import { LineWarnings } from './LineWarnings';
import { SendSheet } from './SendSheet';
import { hasWarnings, type DraftWarnings } from './useDraftWarnings';
import type { IssueMethod } from './useIssueRequirements';

interface IssueSheetProps {
  method: IssueMethod;
  quote: QuoteView;
  client: Client;
  warnings: DraftWarnings;
  onOpenEditorSheet: (request: SheetRequest) => void;
  onSign: () => void;
  onClose: () => void;
}

/** The owner's last look at a draft: the send sheet, or the warnings alone before the phone goes to the client. */
export function IssueSheet({ method, quote, client, warnings, onOpenEditorSheet, onSign, onClose }: IssueSheetProps) {
  const { t } = useTranslation('sending', { keyPrefix: 'signatureWarnings' });
  const lineWarnings = (
    <LineWarnings warnings={warnings} onOpenLine={(line) => onOpenEditorSheet({ type: 'line', line })} />
  );
  const complianceWarnings = (
    <ComplianceWarnings
      warnings={warnings}
      clientId={client.id}
      onOpenSiteDetails={() => onOpenEditorSheet({ type: 'site' })}
    />
  );

  function continueToSignature() {
    onClose();
    onSign();
  }

  if (method === 'send') {
    return (
      <SendSheet
        quote={quote}
        client={client}
        lineWarnings={lineWarnings}
        complianceWarnings={complianceWarnings}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      visible
      title={t(hasWarnings(warnings) ? 'title' : 'resolvedTitle')}
      onClose={onClose}
      footer={
        <Button
          label={t(hasWarnings(warnings) ? 'confirm' : 'resolvedConfirm')}
          icon="edit-3"
          onPress={continueToSignature}
        />
      }
    >
      {lineWarnings}
      {complianceWarnings}
    </Sheet>
  );
}
