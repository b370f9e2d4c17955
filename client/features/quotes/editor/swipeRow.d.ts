import type { ReactNode } from 'react';

declare module 'react-native-swipe-list-view' {
  // The library's types rely on the implicit `children` that React 18 removed.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Declaration merging requires the same type parameter.
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}
