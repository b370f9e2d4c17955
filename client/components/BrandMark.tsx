import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

// The same path as assets/images/mark.svg, from which the app icons are rendered.
const WAVEFORM_PATH = 'M26 48v4M42 34v32M58 42v16M74 27v46';

interface BrandMarkProps {
  size?: number;
}

export function BrandMark({ size = 44 }: BrandMarkProps) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={26} fill={colors.primary} />
      <Path d={WAVEFORM_PATH} stroke={colors.onPrimary} strokeWidth={9} strokeLinecap="round" />
    </Svg>
  );
}
