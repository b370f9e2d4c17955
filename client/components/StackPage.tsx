import { useIsFocused } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '@/components/Footer';
import { ScreenHeader, type ScreenHeaderProps } from '@/components/ScreenHeader';
import { useToastOffset } from '@/components/Toast';
import { spacing } from '@/constants/theme';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { useTheme } from '@/hooks/useTheme';

interface StackPageProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `false` renders `children` in an unpadded view, for a screen that has its own list or scroll view. */
  scrollable?: boolean;
  /** `false` locks scrolling, for the duration of a gesture such as drawing. */
  scrollEnabled?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The layout of every screen outside the tabs. */
export function StackPage({
  children,
  footer,
  scrollable = true,
  scrollEnabled,
  scrollViewRef,
  contentStyle,
  ...headerProps
}: StackPageProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, handleFooterLayout] = useLayoutHeight();
  const footerHeight = footer ? measuredFooterHeight : insets.bottom;
  useToastOffset(useIsFocused() ? footerHeight : 0);

  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.page }]}>
      <ScreenHeader {...headerProps} />
      {scrollable ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={footerHeight - insets.bottom + spacing.huge}
          keyboardShouldPersistTaps="handled"
          scrollEnabled={scrollEnabled}
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xxl + (footer ? 0 : insets.bottom) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={handleFooterLayout}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
