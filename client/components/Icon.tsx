import Feather from '@expo/vector-icons/Feather';

import { getTextColor, type TextTone } from '@/components/AppText';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme colour that overrides `tone`. */
  color?: string;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps) {
  const theme = useTheme();

  return <Feather name={name} size={size} color={color ?? getTextColor(theme, tone)} aria-hidden />;
}
