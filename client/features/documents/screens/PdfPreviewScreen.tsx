import { useTranslation } from 'react-i18next';

import { StackPage } from '@/components/StackPage';

export function PdfPreviewScreen() {
  const { t } = useTranslation('documents');

  return <StackPage title={t('title')} leftAction="close" />;
}
