import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { isApiFailure } from '@/api/errors';
import { EmptyState } from '@/components/EmptyState';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { OnlineActionFooter } from '@/components/OnlineActionFooter';
import { StackPage } from '@/components/StackPage';
import { SuccessState } from '@/components/SuccessState';

import { ArchiveCard } from '../export/ArchiveCard';
import { ExportProgress } from '../export/ExportProgress';
import { useDataExport } from '../export/useDataExport';

export function DataExportScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const { startExport, archives, progress, isPending, error } = useDataExport();

  if (archives) {
    return (
      <StackPage title={t('title')}>
        <SuccessState title={t('successTitle')} message={t('successMessage', { count: archives.length })} />
        {archives.map((archive) => (
          <ArchiveCard key={archive.file.uri} {...archive} />
        ))}
      </StackPage>
    );
  }

  const errorMessage = error && (isApiFailure(error) ? getErrorMessage(error) : t('writeFailure'));
  const footer = isPending ? (
    <ExportProgress progress={progress} />
  ) : (
    <OnlineActionFooter label={t('start')} errorMessage={errorMessage} onPress={startExport} />
  );

  return (
    <StackPage title={t('title')} footer={footer}>
      <EmptyState icon="download" title={t('heading')} message={t('message')} />
      <ListGroup>
        <ListItem icon="grid" title={t('tablesTitle')} subtitle={t('tablesDetail')} />
        <ListItem icon="file-text" title={t('documentsTitle')} subtitle={t('documentsDetail')} />
      </ListGroup>
    </StackPage>
  );
}
