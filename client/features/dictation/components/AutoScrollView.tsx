import { useRef, type ComponentRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Keeps the end of its content in view as the content grows. */
export function AutoScrollView(scrollViewProps: ScrollViewProps) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });

  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      {...scrollViewProps}
    />
  );
}
