import { ActionSheetIOS, Platform } from 'react-native';
import { create } from 'zustand';

type ChooserOption<Value> = { value: Value; label: string; description: string };

type ChooserRequest = { title: string; options: ChooserOption<unknown>[]; onSelect(index: number): void };

export const CANCEL_LABEL = 'Annuler';

export const useChooserStore = create<{ request: ChooserRequest | null }>(() => ({ request: null }));

/** Stands in for a system sheet. Resolves with the chosen value, or with null on cancellation. */
export function showChooser<const Value>(title: string, options: ChooserOption<Value>[]): Promise<Value | null> {
  return new Promise((resolve) => {
    function onSelect(index: number) {
      useChooserStore.setState({ request: null });
      resolve(options[index]?.value ?? null);
    }

    if (Platform.OS === 'ios') {
      // A root Modal cannot be presented above a screen that is itself a modal.
      const labels = [...options.map((option) => option.label), CANCEL_LABEL];
      ActionSheetIOS.showActionSheetWithOptions(
        { title, options: labels, cancelButtonIndex: options.length },
        onSelect,
      );
    } else {
      useChooserStore.setState({ request: { title, options, onSelect } });
    }
  });
}
