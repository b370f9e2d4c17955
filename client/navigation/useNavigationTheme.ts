import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';

export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();

  return useMemo(
    () => ({
      ...(isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.destructive,
      },
    }),
    [isDark, colors],
  );
}
