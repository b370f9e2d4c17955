import { StyleSheet, Text, View } from 'react-native';

import { fonts, radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { getInitials } from '@/lib/text';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = sizes.tile }: AvatarProps) {
  const { fill, text } = useTheme().tones.accent;

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: fill }]}>
      <Text allowFontScaling={false} style={{ fontFamily: fonts.semiBold, fontSize: size * 0.36, color: text }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
