import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's measured height and the `onLayout` handler that updates it. */
export function useLayoutHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);

  return [height, (event) => setHeight(event.nativeEvent.layout.height)];
}
