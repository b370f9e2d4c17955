import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LibraryItem } from '@/api/types';
import { Amount } from '@/components/Amount';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { RecordRow } from '@/components/RecordRow';
import { spacing } from '@/constants/theme';
import { formatPercent } from '@/lib/format';
import { useSyncState } from '@/sync/hooks';

import { KIND_ICONS } from '../kindIcons';

interface LibraryItemRowProps {
  item: LibraryItem;
  showVatRate: boolean;
  onPress: (item: LibraryItem) => void;
}

export const LibraryItemRow = memo(function LibraryItemRow({ item, showVatRate, onPress }: LibraryItemRowProps) {
  const { t } = useTranslation(['library', 'documents']);
  const syncState = useSyncState(item.id);
  const details = [
    showVatRate && t('documents:line.vatRate', { rate: formatPercent(item.vatRate) }),
    item.usageCount > 0 && t('row.usageCount', { count: item.usageCount }),
  ];

  return (
    <RecordRow
      title={item.label}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon={KIND_ICONS[item.kind]} />}
      trailing={
        <View style={styles.price}>
          <Amount cents={item.unitPriceHT} variant="bodyStrong" tone="accent" align="right" />
          <AppText variant="caption" tone="secondary" align="right">
            {t('row.perUnit', { unit: item.unit })}
          </AppText>
        </View>
      }
      syncState={syncState}
      onPress={() => onPress(item)}
    />
  );
});

const styles = StyleSheet.create({
  price: { maxWidth: '45%', paddingRight: spacing.xs },
});
