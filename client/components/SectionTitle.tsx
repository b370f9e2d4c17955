import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/theme';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps) {
  return (
    <AppText variant="captionStrong" tone="secondary" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, letterSpacing: 0.5, textTransform: 'uppercase' },
});
