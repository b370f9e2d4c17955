import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from '../types';

export function PdfView({ file, accessibilityLabel, onError }: PdfViewProps) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={styles.container}>
      <PdfRendererView source={file.uri} onError={onError} style={styles.pages} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pages: { backgroundColor: 'transparent' },
});
