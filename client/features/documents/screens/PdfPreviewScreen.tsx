import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toDataResult } from '@/api/dataResult';
import { queryKeys } from '@/api/queryKeys';
import { Button } from '@/components/Button';
import { DataPlaceholder } from '@/components/DataPlaceholder';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';
import { Skeleton } from '@/components/Skeleton';
import { StackPage } from '@/components/StackPage';
import { useToast } from '@/components/Toast';
import { radii, spacing } from '@/constants/theme';
import type { RootScreenProps } from '@/navigation/routes';
import { useServices, type LocalFile } from '@/services';
import { useAccount } from '@/session';

const PAGE_SKELETON_HEIGHT = 480;

function isPdf(file: LocalFile): boolean {
  return file.mimeType.startsWith('application/pdf');
}

/** Also shows an image, because an attachment can be a photo. */
export function PdfPreviewScreen({ route }: RootScreenProps<'PdfPreview'>) {
  const { path, title, fileName } = route.params;
  const { t } = useTranslation(['documents', 'common']);
  const { api, queryClient } = useAccount();
  const { PdfView } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const queryKey = queryKeys.previewFile(path);
  // The file at `path` changes with each edit and with the signature, so it is downloaded once for each opening.
  const query = useQuery({ queryKey, queryFn: () => api.downloadFile(path, fileName), staleTime: 'static', gcTime: 0 });
  const result = toDataResult(query, query.data);
  const file = result.data;

  function reloadFile() {
    void queryClient.resetQueries({ queryKey });
    setIsUnreadable(false);
  }

  function renderContent() {
    if (result.status === 'loading') {
      return (
        <View accessible role="progressbar" aria-label={t('common:states.loading')}>
          <Skeleton height={PAGE_SKELETON_HEIGHT} borderRadius={radii.field} />
        </View>
      );
    }
    if (result.status === 'offline') {
      return (
        <EmptyState
          icon="wifi-off"
          tone="neutral"
          title={t('common:states.offlineTitle')}
          message={t('preview.offline')}
        >
          <PendingConnectionChip />
        </EmptyState>
      );
    }
    if (!file) {
      return <DataPlaceholder result={result} />;
    }
    if (isUnreadable) {
      return <ErrorState title={t('preview.unreadableTitle')} message={t('preview.unreadable')} onRetry={reloadFile} />;
    }
    return isPdf(file) ? (
      <PdfView file={file} accessibilityLabel={title} onError={() => setIsUnreadable(true)} />
    ) : (
      <Image
        source={{ uri: file.uri }}
        accessibilityLabel={title}
        contentFit="contain"
        cachePolicy="none"
        onError={() => setIsUnreadable(true)}
        style={styles.fill}
      />
    );
  }

  return (
    <StackPage
      title={title}
      leftAction="close"
      scrollable={!file || isUnreadable}
      footer={file && <FileActions file={file} />}
    >
      {renderContent()}
    </StackPage>
  );
}

function FileActions({ file }: { file: LocalFile }) {
  const { t } = useTranslation('documents', { keyPrefix: 'preview' });
  const { sharing } = useServices();
  const showToast = useToast();
  const { mutate: exportFile, isPending } = useMutation({
    mutationFn: (action: 'print' | 'share') => (action === 'print' ? sharing.printFile(file) : sharing.shareFile(file)),
    onError: (_error, action) => showToast({ message: t(`${action}Failure`), tone: 'danger' }),
  });
  const buttonProps = { disabled: isPending, style: styles.fill };

  return (
    <View style={styles.actions}>
      {isPdf(file) && (
        <Button
          label={t('print')}
          icon="printer"
          variant="outline"
          onPress={() => exportFile('print')}
          {...buttonProps}
        />
      )}
      <Button label={t('share')} icon="share" onPress={() => exportFile('share')} {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
