import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LibraryItem } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { ListGroup } from '@/components/ListGroup';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, sizes, spacing } from '@/constants/theme';
import { formatMoney, formatPriceInput } from '@/lib/format';
import { createSearchFilter } from '@/lib/text';

import type { LineFormValues } from './lineForm';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

interface LibrarySuggestionsProps {
  items: LibraryItem[];
}

/** The library items that match the label, once it is edited or while the line has no price. */
export function LibrarySuggestions({ items }: LibrarySuggestionsProps) {
  const { t } = useTranslation('editor');
  const { control, setValues, clearErrors, setFocus, formState } = useFormContext<LineFormValues>();
  const [label, priceText, libraryItemId] = useWatch({ control, name: ['label', 'unitPriceHT', 'libraryItemId'] });
  const filterItems = useMemo(() => createSearchFilter(items, (item) => item.label), [items]);

  const isRelevant = label !== formState.defaultValues?.label || priceText === '';
  const matches = isRelevant && label.trim().length >= MIN_QUERY_LENGTH ? filterItems(label) : [];
  const isItemApplied = matches.some((item) => item.id === libraryItemId && item.label === label);

  function applyItem({ id, usageCount, unitPriceHT, ...fields }: LibraryItem) {
    setValues({ ...fields, unitPriceHT: formatPriceInput(unitPriceHT), libraryItemId: id }, { shouldDirty: true });
    clearErrors();
    setFocus('qty');
  }

  if (matches.length === 0 || isItemApplied) {
    return null;
  }
  return (
    <ListGroup style={styles.list}>
      {matches.slice(0, MAX_SUGGESTION_COUNT).map((item) => (
        <SpringPressable key={item.id} onPress={() => applyItem(item)} style={styles.suggestion}>
          <Icon name="book-open" size={16} tone="accent" />
          <AppText variant="smallStrong" numberOfLines={2} style={styles.label}>
            {item.label}
          </AppText>
          <AppText variant="small" tone="secondary" tabular>
            {t('lineSheet.suggestionPrice', { price: formatMoney(item.unitPriceHT), unit: item.unit })}
          </AppText>
        </SpringPressable>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radii.field },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
});
