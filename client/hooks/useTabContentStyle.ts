import { sizes, spacing } from '@/constants/theme';
import { useTabBarHeight } from '@/hooks/useTabBarHeight';

interface TabContentStyle {
  paddingHorizontal: number;
  paddingBottom: number;
}

/** Returns the `contentContainerStyle` that keeps a tab screen's list clear of the tab bar and the floating button. */
export function useTabContentStyle({ hasFloatingButton = true } = {}): TabContentStyle {
  const floatingButtonHeight = hasFloatingButton ? sizes.floatingButton + spacing.lg : 0;

  return { paddingHorizontal: spacing.lg, paddingBottom: useTabBarHeight() + floatingButtonHeight + spacing.lg };
}
