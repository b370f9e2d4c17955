import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { FloatingButton, type FloatingButtonProps } from '@/components/FloatingButton';
import { IconButton } from '@/components/IconButton';
import { SearchField, type SearchFieldProps } from '@/components/SearchField';
import { useToastOffset } from '@/components/Toast';
import { sizes, spacing } from '@/constants/theme';
import { useTabContentStyle } from '@/hooks/useTabContentStyle';
import { useTheme } from '@/hooks/useTheme';

interface TabPageProps {
  title: string;
  children?: ReactNode;
  /** Adds a header button that reveals a search field. */
  search?: SearchFieldProps;
  floatingButton?: FloatingButtonProps;
  /** `false` renders `children` in an unpadded view, for a list that applies `useTabContentStyle` itself. */
  scrollable?: boolean;
}

/** The layout of the five tab screens. */
export function TabPage({ title, children, search, floatingButton, scrollable = true }: TabPageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const contentStyle = useTabContentStyle({ hasFloatingButton: floatingButton !== undefined });
  useToastOffset(useIsFocused() ? contentStyle.paddingBottom - spacing.lg : 0);

  function toggleSearch() {
    search?.onChangeText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <View style={[styles.fill, { paddingTop: insets.top + spacing.sm, backgroundColor: colors.page }]}>
      <View style={styles.header}>
        <AppText variant="pageTitle" role="heading" numberOfLines={1} style={styles.fill}>
          {title}
        </AppText>
        {search && (
          <IconButton
            icon={isSearchOpen ? 'x' : 'search'}
            label={t(isSearchOpen ? 'search.close' : 'search.open')}
            onPress={toggleSearch}
          />
        )}
      </View>
      {search && isSearchOpen && (
        <View style={styles.search}>
          <SearchField autoFocus {...search} />
        </View>
      )}
      {scrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, contentStyle]}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {floatingButton && <FloatingButton {...floatingButton} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    marginBottom: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.sm },
});
