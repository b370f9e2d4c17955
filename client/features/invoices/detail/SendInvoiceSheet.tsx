import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invoice } from '@/api/types';
import { ActionMenuSheet } from '@/components/ActionMenuSheet';
import { ClientContactSheet } from '@/features/clients/components/ClientContactSheet';

import type { InvoiceChannel } from './useInvoiceActions';

interface SendInvoiceSheetProps {
  visible: boolean;
  invoice: Invoice;
  onSend: (channel: InvoiceChannel) => void;
  onClose: () => void;
}

export function SendInvoiceSheet({ visible, invoice: { number, client }, onSend, onClose }: SendInvoiceSheetProps) {
  const { t } = useTranslation('invoices');
  const [isEmailRequested, setIsEmailRequested] = useState(false);

  function sendEmail() {
    setIsEmailRequested(false);
    onSend('email');
  }

  return (
    <>
      <ActionMenuSheet
        visible={visible}
        title={t('send.title', { number })}
        onClose={onClose}
        actions={[
          {
            icon: 'mail',
            label: t('send.email'),
            description: client.email ?? t('send.missingEmail'),
            onPress: client.email ? sendEmail : () => setIsEmailRequested(true),
          },
          { icon: 'share', label: t('send.share'), description: t('send.shareHelp'), onPress: () => onSend('share') },
        ]}
      />
      {isEmailRequested && (
        <ClientContactSheet
          client={client}
          field="email"
          submitLabel={t('send.action')}
          onSaved={sendEmail}
          onClose={() => setIsEmailRequested(false)}
        />
      )}
    </>
  );
}
