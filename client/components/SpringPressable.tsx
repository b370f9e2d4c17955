import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';

import { triggerHaptic, type HapticEffect } from '@/lib/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING_CONFIG = { mass: 0.5, damping: 20, stiffness: 400 };
const PRESSED_OPACITY = 0.75;
const DISABLED_OPACITY = 0.45;

interface SpringPressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedScale?: number;
  haptic?: HapticEffect;
}

/** The base of every control. With reduced motion, a press changes only the opacity. */
export function SpringPressable({
  onPress,
  style,
  pressedScale = 0.98,
  haptic = 'light',
  ...pressableProps
}: SpringPressableProps) {
  const pressProgress = useSharedValue(0);
  const scaleRange = useReducedMotion() ? 0 : 1 - pressedScale;
  const baseOpacity = pressableProps.disabled && !pressableProps['aria-busy'] ? DISABLED_OPACITY : 1;

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
    transform: [{ scale: 1 - pressProgress.get() * scaleRange }],
  }));

  function handlePress() {
    triggerHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
