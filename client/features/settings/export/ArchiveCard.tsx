import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { useToast } from '@/components/Toast';
import { useServices } from '@/services';
import { useCompany } from '@/session';

import { formatFileSize } from '../formatFileSize';
import type { Archive } from './archives';

export function ArchiveCard({ file, entryCount }: Archive) {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const { sharing } = useServices();
  const { name: companyName } = useCompany();
  const showToast = useToast();

  async function mailArchive() {
    if (await sharing.canComposeMail()) {
      await sharing.composeMail({
        subject: t('mailSubject', { companyName }),
        body: t('mailBody', { companyName }),
        attachments: [file],
      });
    } else {
      showToast({ message: t('mailUnavailable') });
    }
  }

  const { mutate: sendArchive, isPending } = useMutation({
    mutationFn: (channel: 'share' | 'mail') => (channel === 'share' ? sharing.shareFile(file) : mailArchive()),
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  });

  return (
    <ListGroup>
      <ListItem
        icon="archive"
        title={file.name}
        subtitle={t('archiveDetail', { count: entryCount, size: formatFileSize(file.size) })}
      />
      <View style={styles.actions}>
        {(['share', 'mail'] as const).map((channel) => (
          <Button
            key={channel}
            label={t(channel)}
            accessibilityLabel={t(`${channel}Label`, { name: file.name })}
            icon={channel}
            variant="text"
            disabled={isPending}
            onPress={() => sendArchive(channel)}
            style={styles.action}
          />
        ))}
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});
