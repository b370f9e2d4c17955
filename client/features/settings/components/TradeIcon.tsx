import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

// Feather has no icons for building trades, so these are drawn on its 24-point grid.
const ICON_PATHS: Record<Schemas['TradeCode'], string> = {
  electrician: 'M9 2v5M15 2v5M5 7h14M6.5 7v4a5.5 5.5 0 0 0 11 0V7M12 16.5V22',
  plumber: 'M3 7v8M3 9h11a6 6 0 0 1 6 6h-4a2 2 0 0 0-2-2H3M10 9V4M7 4h6M18 18.5l-1.2 2a1.4 1.4 0 1 0 2.4 0z',
  mason: 'M3 4h18v16H3zM3 9.3h18M3 14.7h18M12 4v5.3M8 9.3v5.4M16 9.3v5.4M12 14.7V20',
  painter: 'M3 3h14v6H3zM17 6h4v6.5H11V16M9.5 16h3v6h-3z',
  tiler: 'M12 2l10 10-10 10L2 12zM7 7l10 10M17 7L7 17',
  joiner: 'M3 21h18M6 21V3h12v18M9.5 6.5h5v4h-5zM13.5 14.5h1',
  roofer: 'M2 13L12 3l10 10M5 10v11h14V10M16 7V4h3v6M5 14h14',
  drywall_fitter: 'M3 7h13v15H3zM8 7V2h13v15h-5M6.5 11h.01M12.5 11h.01M6.5 18h.01M12.5 18h.01',
  landscaper: 'M2 21h20M8 21v-4M8 4l5 13H3zM18 4a2.5 2.5 0 1 0 .01 0M14.5 21a3 3.5 0 0 1 6 0',
  gardener: 'M6 21h12M12 21V11M12 14c-5 0-8-2-8-7 5 0 8 2 8 7zM12 11c0-5 3-8 8-8 0 5-3 8-8 8z',
  tree_surgeon: 'M8 17a4.8 4.8 0 0 1-1-9.5 5 5 0 0 1 10 0 4.8 4.8 0 0 1-1 9.5M12 22V10M12 15l3-3M9 22h6',
  pool_installer: 'M7 16V5a2 2 0 0 1 4 0M15 16V5a2 2 0 0 1 4 0M7 9h8M7 13h8M2 20q2.5-2 5 0t5 0 5 0 5 0',
  cleaning: 'M7 3h7v4H7zM8 7v3l-3 4v8h10v-8l-3-4V7M18 5h.01M21 3h.01M21 7h.01M5 17h10',
  handyman: 'M2 8h20v12H2zM8 8V4h8v4M2 13h20M8 11.5V15M16 11.5V15',
};

interface TradeIconProps {
  trade: Schemas['TradeCode'];
  selected?: boolean;
}

export function TradeIcon({ trade, selected }: TradeIconProps) {
  const { colors, tones } = useTheme();
  const { fill, text } = selected ? { fill: colors.primary, text: colors.onPrimary } : tones.accent;

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: fill }]}>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[trade]}
          fill="none"
          stroke={text}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
