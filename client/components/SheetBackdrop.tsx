import type { BottomSheetBackdropProps, BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike the library's backdrop, it reports a press without closing the sheet. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps) {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, animatedStyle]}>
      <Pressable onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}

/** Replaces the library's background, which has a fixed English accessibility label. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();

  return <View style={[style, styles.background, { backgroundColor: colors.card }]} />;
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, pointerEvents: 'none' },
});
