import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { radii, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useTheme } from '@/hooks/useTheme';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Annuler". `null` removes the button, for a notice that offers no choice. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a dialog above screens and sheets and resolves to `true` on confirmation. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmDialogProvider ancestor');
  }
  return confirm;
}

export function ConfirmDialogProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setRequest((previousRequest) => {
        // A replaced request counts as cancelled, so a double tap cannot run its action twice.
        previousRequest?.resolve(false);
        return { options, resolve };
      });
    });
  }, []);

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <View style={styles.content} aria-hidden={request !== null} collapsable={false}>
        {children}
      </View>
      {request && <ConfirmDialog {...request.options} onResolve={resolveRequest} />}
    </ConfirmContext>
  );
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResolve: (isConfirmed: boolean) => void;
}

function ConfirmDialog({ title, message, confirmLabel, cancelLabel, destructive, onResolve }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const handleCancel = () => onResolve(false);
  useBackHandler(handleCancel);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      aria-modal
      onAccessibilityEscape={handleCancel}
      style={[styles.overlay, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden onPress={handleCancel} style={StyleSheet.absoluteFill} />
      <View
        role="alertdialog"
        aria-label={title}
        style={[
          styles.dialog,
          { backgroundColor: colors.card, borderColor: colors.border, boxShadow: shadows.overlay },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.group}>
          <AppText variant="title" role="heading" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText tone="secondary" align="center">
              {message}
            </AppText>
          ) : null}
        </ScrollView>
        <View style={styles.group}>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'solid'}
            onPress={() => onResolve(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel ?? t('actions.cancel')} variant="outline" onPress={handleCancel} />
          )}
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    maxHeight: '90%',
    gap: spacing.xl,
    padding: spacing.xxl,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  group: { gap: spacing.sm },
});
