import { Platform, StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../types';

export function PdfView({ file, accessibilityLabel, onError }: PdfViewProps) {
  // On Android the library only strips `file://`, so it cannot open a path that holds an encoded space or accent.
  const source = Platform.OS === 'android' ? decodeURIComponent(file.uri) : file.uri;

  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.container}>
      <PdfRendererView source={source} onError={onError} style={styles.pages} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pages: { backgroundColor: 'transparent' },
});
