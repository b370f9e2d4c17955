import { StyleSheet, View } from 'react-native';

import { FieldLayout, type FieldLayoutProps } from '@/components/FieldLayout';
import { Pill, PILL_INSET } from '@/components/Pill';

export interface ChoicePillsProps<Value> extends FieldLayoutProps {
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoicePills<Value>({ options, value, onChange, ...layoutProps }: ChoicePillsProps<Value>) {
  return (
    <FieldLayout {...layoutProps}>
      <View role="radiogroup" aria-label={layoutProps.label} style={styles.options}>
        {options.map((option) => (
          <Pill
            key={option.label}
            grow
            label={option.label}
            accessibilityLabel={option.accessibilityLabel}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -PILL_INSET },
});
