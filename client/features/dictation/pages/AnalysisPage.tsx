import { StyleSheet, View } from 'react-native';

import { SkeletonList } from '@/components/Skeleton';
import { spacing } from '@/constants/theme';

import { AnalysisPanel } from '../components/AnalysisPanel';
import { DictationPage } from '../components/DictationPage';

export function AnalysisPage() {
  return (
    <DictationPage scrollable={false}>
      <View style={styles.content}>
        <SkeletonList rowCount={3} />
      </View>
      <AnalysisPanel />
    </DictationPage>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
