import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialogProvider } from '@/components/ConfirmDialog';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { SheetProvider } from '@/components/SheetProvider';
import { ToastProvider } from '@/components/Toast';
import { fonts } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { i18n } from '@/i18n';

const FONT_SOURCES = {
  ...Feather.font,
  [fonts.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fonts.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fonts.semiBold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};

/** Sheet content is rendered here through a portal, so every context that it reads must be provided above. */
export function DesignSystemProvider({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.page }]}>
      <StatusBar style="auto" />
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ErrorBoundary>
              <ConfirmDialogProvider>
                <ToastProvider>
                  <SheetProvider>{children}</SheetProvider>
                </ToastProvider>
              </ConfirmDialogProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
