import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { radii, sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  iconSize?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = sizes.tile, iconSize = size / 2, round }: IconTileProps) {
  const { fill, text } = useTheme().tones[tone];
  const borderRadius = round ? radii.pill : radii.tile;

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: fill }]}>
      <Icon name={icon} size={iconSize} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
