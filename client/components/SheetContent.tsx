import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { IsInSheetContext } from '@/components/BaseTextInput';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { useIsTopSheet } from '@/components/SheetProvider';
import { useToastOffset } from '@/components/Toast';
import { radii, spacing } from '@/constants/theme';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { useTheme } from '@/hooks/useTheme';

export interface SheetSlots {
  title?: string;
  /** An `IconButton` shown beside the close button. */
  headerAction?: ReactNode;
  /** Pinned under the title, for example a `SearchField`. */
  header?: ReactNode;
  children: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
}

interface SheetContentProps extends SheetSlots {
  sheetId: string;
  onRequestClose: () => void;
  /** Receives the height at which the body needs no scrolling. */
  onHeightChange: (height: number) => void;
}

export function SheetContent({
  title,
  headerAction,
  header,
  children,
  footer,
  sheetId,
  onRequestClose,
  onHeightChange,
}: SheetContentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTopSheet = useIsTopSheet(sheetId);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const bodyRef = useRef<ComponentRef<typeof View>>(null);
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [bodyHeight, handleBodyLayout] = useLayoutHeight();
  const [measuredFooterHeight, handleFooterLayout] = useLayoutHeight();
  const footerHeight = footer ? measuredFooterHeight : 0;
  const totalHeight = Math.ceil(headerHeight + bodyHeight + footerHeight);
  useToastOffset(footerHeight);

  useEffect(() => {
    if (totalHeight > 0) {
      onHeightChange(totalHeight);
    }
  }, [totalHeight, onHeightChange]);

  // The keyboard shrinks the viewport of a tall sheet, and the library does not scroll to the focused input.
  function scrollToFocusedInput(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    // React Native's `Keyboard.isVisible` stays false until the keyboard's animation ends, after this layout on iOS.
    if (KeyboardController.isVisible() && bodyRef.current) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(bodyRef.current, (_left, top, _width, height) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - (viewportHeight - height) / 2), animated: false });
      });
    }
  }

  return (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        aria-hidden={!isTopSheet}
        onAccessibilityEscape={onRequestClose}
        style={[styles.fill, !isTopSheet && styles.inactive]}
      >
        <View onLayout={handleHeaderLayout}>
          <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
          <View style={styles.titleRow}>
            {title ? (
              <AppText variant="title" role="heading" numberOfLines={2} style={styles.fill}>
                {title}
              </AppText>
            ) : null}
            {headerAction}
            <IconButton icon="x" tone="secondary" label={t('actions.close')} onPress={onRequestClose} />
          </View>
          {header ? <View style={styles.header}>{header}</View> : null}
        </View>
        <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={scrollToFocusedInput}>
          <View
            ref={bodyRef}
            onLayout={handleBodyLayout}
            style={[styles.body, { paddingBottom: spacing.lg + (footer ? 0 : insets.bottom) }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        {footer ? <Footer onLayout={handleFooterLayout}>{footer}</Footer> : null}
      </View>
    </IsInSheetContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Absorbs the second press of a double tap, which would repeat the action that closed the sheet.
  inactive: { pointerEvents: 'box-only' },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: spacing.sm, borderRadius: radii.pill },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  body: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
