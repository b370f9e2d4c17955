import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessages';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';
import type { PendingDictationView } from '@/features/dictation/queries';
import { formatTimestamp } from '@/lib/dates';

interface PendingDictationListProps {
  dictations: PendingDictationView[];
}

/** The dictations that have not produced their lines yet. Each row opens the dictation screen. */
export function PendingDictationList({ dictations }: PendingDictationListProps) {
  if (dictations.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {dictations.map((dictation) => (
        <PendingDictationRow key={dictation.id} {...dictation} />
      ))}
    </ListGroup>
  );
}

function PendingDictationRow({ id, status, failure, createdAt }: PendingDictationView) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const itemProps = {
    icon: 'mic',
    subtitle: status === 'rejected' ? getErrorMessage(failure) : formatTimestamp(createdAt),
    onPress: () => navigation.navigate('Dictation', { dictationId: id }),
  } as const;

  switch (status) {
    case 'failed':
    case 'rejected':
      return <ListItem {...itemProps} title={t('pendingDictation.failed')} iconTone="danger" />;
    case 'waiting':
      return <ListItem {...itemProps} title={t('pendingDictation.waiting')} trailing={<PendingConnectionChip />} />;
    default:
      return <ListItem {...itemProps} title={t('pendingDictation.analyzing')} />;
  }
}
