import type { Client } from '@/api/types';
import { ClientPickerSheet } from '@/features/clients/components/ClientPickerSheet';
import type { DraftLine } from '@/sync/draft';

import type { DraftSheetProps } from './DraftFormSheet';
import { DraftMenuSheet } from './DraftMenuSheet';
import { LineSheet } from './LineSheet';
import { PricingSheet } from './PricingSheet';
import { SiteSheet } from './SiteSheet';
import { TermsSheet } from './TermsSheet';
import { useEditDraft } from './useEditDraft';

export type SheetRequest =
  { type: 'line'; line?: DraftLine } | { type: 'client' | 'terms' | 'pricing' | 'site' | 'menu' };

interface EditorSheetProps extends DraftSheetProps {
  request: SheetRequest;
}

/** The editor's open sheet. It is mounted at each opening, so its form starts from the current draft. */
export function EditorSheet({ request, ...sheetProps }: EditorSheetProps) {
  switch (request.type) {
    case 'line':
      return <LineSheet line={request.line} {...sheetProps} />;
    case 'client':
      return <DraftClientSheet {...sheetProps} />;
    case 'terms':
      return <TermsSheet {...sheetProps} />;
    case 'pricing':
      return <PricingSheet {...sheetProps} />;
    case 'site':
      return <SiteSheet {...sheetProps} />;
    case 'menu':
      return <DraftMenuSheet {...sheetProps} />;
  }
}

function DraftClientSheet({ quote, onClose }: DraftSheetProps) {
  const editDraft = useEditDraft(quote.id);

  function selectClient(client: Client) {
    editDraft(({ reverseCharge }) => ({
      clientId: client.id,
      dictatedClientName: null,
      reverseCharge: reverseCharge && client.kind === 'business',
    }));
    onClose();
  }

  return (
    <ClientPickerSheet
      selectedClient={quote.client}
      initialSearch={quote.client ? '' : (quote.draft.dictatedClientName ?? '')}
      onSelect={selectClient}
      onClose={onClose}
    />
  );
}
