import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { BaseTextInput } from '@/components/BaseTextInput';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the label read by screen readers. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField({ value, onChangeText, placeholder, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.card, borderColor: colors.borderStrong }]}>
      <Icon name="search" tone="secondary" />
      <BaseTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton icon="x-circle" iconSize={20} tone="secondary" label={t('search.clear')} onPress={clearText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
