import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/constants/theme';

/** Returns the height that the tab bar overlays at the bottom of a tab screen, safe area included. */
export function useTabBarHeight(): number {
  return sizes.tabBar + useSafeAreaInsets().bottom;
}
