import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LibraryItem, Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';
import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { useCompanyTrade } from '@/session';
import { getLibraryItemKey } from '@/sync/recordCommands';

import { KIND_ICONS } from '../kindIcons';

/** The owner of a larger library no longer needs suggestions. */
const MAX_LIBRARY_SIZE = 15;

interface UsualItemListProps {
  libraryItems: LibraryItem[];
  kind?: LibraryItem['kind'];
  onSelect: (item: Schemas['UsualItemRead']) => void;
}

/** The trade's usual items that the library lacks. They have no price: the user sets it. */
export function UsualItemList({ libraryItems, kind, onSelect }: UsualItemListProps) {
  const { t } = useTranslation(['library', 'documents']);
  const trade = useCompanyTrade();

  if (!trade || libraryItems.length > MAX_LIBRARY_SIZE) {
    return null;
  }
  const existingKeys = new Set(libraryItems.map(getLibraryItemKey));
  const suggestions = trade.usualItems.filter(
    (item) => (!kind || item.kind === kind) && !existingKeys.has(getLibraryItemKey(item)),
  );
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle>{t('usualItems.title')}</SectionTitle>
      <ListGroup>
        {suggestions.map((item) => (
          <ListItem
            key={getLibraryItemKey(item)}
            icon={KIND_ICONS[item.kind]}
            iconTone="neutral"
            title={item.label}
            subtitle={
              item.unit === 'forfait'
                ? t('usualItems.flatRate')
                : t('usualItems.perUnit', { unit: t(`documents:lineFields.unitNames.${item.unit}`) })
            }
            trailing={<Chip tone="accent" icon="plus" label={t('usualItems.setPrice')} />}
            chevron={false}
            accessibilityLabel={t('usualItems.setPriceLabel', { label: item.label })}
            onPress={() => onSelect(item)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
});
