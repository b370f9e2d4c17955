import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { darkTheme, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;
const TONE_ICONS = { success: 'check-circle', danger: 'alert-circle' } as const;

interface ToastOptions {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  /** Adds an "Annuler" button. */
  onUndo?: () => void;
}

interface ToastController {
  showToast: (options: ToastOptions) => void;
  /** Returns the function that unregisters `height`. */
  registerOffset: (height: number) => () => void;
}

const ToastContext = createContext<ToastController | null>(null);

function useToastController(): ToastController {
  const controller = use(ToastContext);
  if (!controller) {
    throw new Error('useToast and useToastOffset require a ToastProvider ancestor');
  }
  return controller;
}

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): ToastController['showToast'] {
  return useToastController().showToast;
}

/** Keeps toasts above a footer that covers the bottom `height` of the window. */
export function useToastOffset(height: number): void {
  const { registerOffset } = useToastController();
  useEffect(() => registerOffset(height), [registerOffset, height]);
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [offsets, setOffsets] = useState<{ height: number }[]>([]);

  const controller = useMemo<ToastController>(
    () => ({
      showToast: setToast,
      registerOffset(height) {
        const offset = { height };
        setOffsets((current) => [...current, offset]);
        return () => setOffsets((current) => current.filter((entry) => entry !== offset));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.onUndo || toast.tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  const bottom = Math.max(0, ...offsets.map((offset) => offset.height)) + spacing.md;

  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.container, { bottom }]} pointerEvents={toast.onUndo ? 'auto' : 'none'}>
          <Toast {...toast} onDismiss={() => setToast(null)} />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

function Toast({ message, tone, onUndo, onDismiss }: ToastOptions & { onDismiss: () => void }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();

  function handleUndo() {
    onDismiss();
    onUndo?.();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(200)}
      role="status"
      style={[styles.toast, { backgroundColor: colors.toast, boxShadow: shadows.overlay }]}
    >
      {tone && <Icon name={TONE_ICONS[tone]} color={darkTheme.tones[tone].text} />}
      <AppText variant="small" tone="onPrimary" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <SpringPressable onPress={handleUndo} hitSlop={spacing.md} style={styles.undoButton}>
          <AppText variant="smallStrong" style={{ color: colors.toastAction }}>
            {t('actions.undo')}
          </AppText>
        </SpringPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  message: { flex: 1, marginVertical: spacing.md },
  undoButton: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
