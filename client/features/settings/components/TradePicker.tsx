import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/AppText';
import { SearchField } from '@/components/SearchField';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { getTradeName, searchTrades } from '../trades';
import { TradeIcon } from './TradeIcon';

/** The width at which the longest name, at the default text size, fits in a third of the row. */
const THREE_COLUMN_MIN_WIDTH = 375;

interface TradePickerProps {
  value: Schemas['TradeCode'] | undefined;
  onChange: (trade: Schemas['TradeCode']) => void;
}

export function TradePicker({ value, onChange }: TradePickerProps) {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const matchingTrades = searchTrades(query);
  const trades = matchingTrades.length > 0 ? matchingTrades : (['handyman'] as const);
  const cellWidth = width / fontScale >= THREE_COLUMN_MIN_WIDTH ? '33.33%' : '50%';

  function selectTrade(trade: Schemas['TradeCode']) {
    Keyboard.dismiss();
    onChange(trade);
  }

  return (
    <View style={styles.container}>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('trade.search')} />
      {matchingTrades.length === 0 && (
        <AppText variant="small" tone="secondary" aria-live="polite">
          {t('trade.noResults')}
        </AppText>
      )}
      <View role="radiogroup" aria-label={t('trade.label')} style={styles.grid}>
        {trades.map((trade) => (
          <View key={trade} style={[styles.cell, { width: cellWidth }]}>
            <SpringPressable
              role="radio"
              aria-checked={trade === value}
              onPress={() => selectTrade(trade)}
              style={[
                styles.option,
                { backgroundColor: colors.card, borderColor: trade === value ? colors.accent : colors.border },
              ]}
            >
              <TradeIcon trade={trade} selected={trade === value} />
              <AppText
                variant="smallStrong"
                tone={trade === value ? 'accent' : 'default'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {getTradeName(trade)}
              </AppText>
            </SpringPressable>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  option: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.card,
  },
});
