import { BottomSheetModal, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetBackdrop, SheetBackground } from '@/components/SheetBackdrop';
import { SheetContent, type SheetSlots } from '@/components/SheetContent';
import { useSheetRegistration } from '@/components/SheetProvider';
import { spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';

/** After its container is resized, the library ignores a move to position 0, which is that of `'100%'`. */
const MAX_SNAP_POINT = '99.9%';

interface SheetProps extends SheetSlots {
  visible: boolean;
  /** Called when the user dismisses the sheet. It must set `visible` to `false`. */
  onClose: () => void;
  /** Called when the opening animation ends. Focus a field here: `autoFocus` would scroll to it while off screen. */
  onOpened?: () => void;
  /** Asks for confirmation before the user dismisses the sheet. */
  dirty?: boolean;
  /** Uses the maximum height, for content whose height varies, such as search results. */
  fullHeight?: boolean;
}

/**
 * A modal bottom sheet as tall as its content, which is mounted anew each time the sheet opens.
 * It is hidden while another screen covers the screen that owns it.
 */
export function Sheet({ visible, ...sheetProps }: SheetProps) {
  const isScreenFocused = useIsFocused();

  return visible && isScreenFocused ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  onOpened,
  dirty = false,
  fullHeight = false,
  ...slots
}: Omit<SheetProps, 'visible'>) {
  const modalRef = useRef<BottomSheetModal>(null);
  const sheetId = useSheetRegistration();
  const confirmDiscard = useConfirmDiscard();
  const [contentHeight, setContentHeight] = useState<number>(spacing.huge);
  const topInset = useSafeAreaInsets().top + spacing.lg;
  const maxHeight = useSafeAreaFrame().height - topInset;
  const height = fullHeight || contentHeight >= maxHeight ? MAX_SNAP_POINT : contentHeight;
  const snapPoints = useMemo(() => [height], [height]);

  async function requestClose() {
    // The backdrop outlives this component, and its ref, by the duration of the closing animation.
    if (modalRef.current && (!dirty || (await confirmDiscard()))) {
      onClose();
    }
  }
  useBackHandler(requestClose);

  // The library remounts `backdropComponent` whenever its identity changes.
  const requestCloseRef = useRef(requestClose);
  useLayoutEffect(() => {
    requestCloseRef.current = requestClose;
  });
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={() => requestCloseRef.current()} />,
    [],
  );

  // A layout effect is cleaned up before the portal unmounts, which lets the closing animation run.
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  const hasOpenedRef = useRef(false);
  function handleIndexChange(index: number) {
    if (index === 0 && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      onOpened?.();
    }
  }

  function handleDismiss() {
    // The ref is null after the owner has hidden the sheet, and set when the user has dragged it down.
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      enablePanDownToClose={!dirty}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      onChange={handleIndexChange}
      onDismiss={handleDismiss}
    >
      <SheetContent {...slots} sheetId={sheetId} onRequestClose={requestClose} onHeightChange={setContentHeight} />
    </BottomSheetModal>
  );
}
