import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Quote, Schemas } from '@/api/types';
import { ActionMenuSheet, type MenuAction } from '@/components/ActionMenuSheet';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import { formatFileSize } from '@/features/settings/formatFileSize';

import { getPdfPreviewParams } from '../pdfPreviewParams';
import { formatDocumentNames } from '../sending/documentNames';

interface QuoteDocumentsProps {
  quote: Quote;
}

export function QuoteDocuments({ quote }: QuoteDocumentsProps) {
  const { t } = useTranslation(['quoteDetail', 'settings']);
  const navigation = useNavigation();
  const [areAttachmentsVisible, setAreAttachmentsVisible] = useState(false);

  function toMenuAction({ id, type, fileName, byteCount }: Schemas['AttachmentRead']): MenuAction {
    const title = t(`settings:documents.types.${type}.name`);
    return {
      label: title,
      icon: 'file-text',
      description: formatFileSize(byteCount),
      onPress: () =>
        navigation.navigate('PdfPreview', { path: `/quotes/${quote.id}/attachments/${id}`, title, fileName }),
    };
  }

  function renderInvoiceRow(invoiceId: string | null, title: string) {
    return invoiceId ? (
      <ListItem icon="credit-card" title={title} onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })} />
    ) : null;
  }

  return (
    <>
      <SectionTitle>{t('sections.documents')}</SectionTitle>
      <ListGroup>
        <ListItem
          icon="file-text"
          title={t(quote.signedAt ? 'documents.signedQuote' : 'documents.quote')}
          subtitle={quote.pageCount ? t('documents.pageCount', { count: quote.pageCount }) : null}
          onPress={() => navigation.navigate('PdfPreview', getPdfPreviewParams(quote))}
        />
        {quote.attachments.length > 0 && (
          <ListItem
            icon="shield"
            title={t('documents.attachments')}
            subtitle={formatDocumentNames(quote.attachments)}
            onPress={() => setAreAttachmentsVisible(true)}
          />
        )}
        {renderInvoiceRow(quote.depositInvoiceId, t('documents.depositInvoice'))}
        {renderInvoiceRow(quote.invoiceId, t('documents.invoice'))}
      </ListGroup>
      <ActionMenuSheet
        visible={areAttachmentsVisible}
        title={t('documents.attachments')}
        actions={quote.attachments.map(toMenuAction)}
        onClose={() => setAreAttachmentsVisible(false)}
      />
    </>
  );
}
