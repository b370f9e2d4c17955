import { ScrollView, StyleSheet } from 'react-native';

import { Pill, PILL_INSET } from '@/components/Pill';
import { spacing } from '@/constants/theme';

interface FilterPillsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls from edge to edge of a parent that has the page's side margins. */
export function FilterPills<Value>({ options, value, onChange }: FilterPillsProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Pill
          key={option.label}
          label={option.label}
          count={option.count}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg - PILL_INSET },
});
