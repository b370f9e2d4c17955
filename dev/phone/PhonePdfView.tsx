import { File } from 'expo-file-system';
import { Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { Button } from '@/components/Button';
import type { PdfViewProps } from '@/services';

/** Expo Go lacks the native PDF renderer. Android's web view shows no PDF, so the system's viewer opens it. */
export function PhonePdfView({ file, accessibilityLabel, onError }: PdfViewProps) {
  if (Platform.OS === 'ios') {
    return (
      <WebView
        accessibilityLabel={accessibilityLabel}
        source={{ uri: file.uri }}
        originWhitelist={['file://*']}
        onError={onError}
      />
    );
  }
  return (
    <View style={styles.container}>
      <Button label="Ouvrir le PDF" variant="outline" onPress={() => new File(file.uri).preview().catch(onError)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
