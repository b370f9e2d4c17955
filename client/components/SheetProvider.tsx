import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useId, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Returns the function that unregisters `sheetId`. */
type RegisterSheet = (sheetId: string) => () => void;

const RegisterSheetContext = createContext<RegisterSheet | null>(null);
const TopSheetIdContext = createContext<string | undefined>(undefined);

/** Counts a sheet as open while the calling component is mounted, and returns its id. */
export function useSheetRegistration(): string {
  const sheetId = useId();
  const registerSheet = use(RegisterSheetContext);
  if (!registerSheet) {
    throw new Error('useSheetRegistration requires a SheetProvider ancestor');
  }
  useLayoutEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);
  return sheetId;
}

/** False while the sheet is closing, or covered by another. */
export function useIsTopSheet(sheetId: string): boolean {
  return use(TopSheetIdContext) === sheetId;
}

/** Hides the screens from screen readers while a sheet is open: `aria-modal` hides only siblings, and only on iOS. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetIds, setSheetIds] = useState<string[]>([]);

  const registerSheet = useCallback<RegisterSheet>((sheetId) => {
    setSheetIds((current) => [...current, sheetId]);
    return () => setSheetIds((current) => current.filter((id) => id !== sheetId));
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <TopSheetIdContext value={sheetIds.at(-1)}>
        <BottomSheetModalProvider>
          <View style={styles.screens} aria-hidden={sheetIds.length > 0} collapsable={false}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </TopSheetIdContext>
    </RegisterSheetContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
