import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { StackPage } from '@/components/StackPage';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const STEP_NUMBERS = [1, 2] as const;

interface OnboardingStepProps {
  stepNumber: (typeof STEP_NUMBERS)[number];
  title: string;
  message: string;
  children: ReactNode;
  footer: ReactNode;
  onBack?: () => void;
}

export function OnboardingStep({ stepNumber, title, message, children, footer, onBack }: OnboardingStepProps) {
  return (
    <StackPage
      leftAction={onBack ? 'back' : 'none'}
      onLeftActionPress={onBack}
      rightAction={<ProgressDots stepNumber={stepNumber} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.heading}>
        <AppText variant="pageTitle" role="heading">
          {title}
        </AppText>
        <AppText tone="secondary">{message}</AppText>
      </View>
      {children}
    </StackPage>
  );
}

function ProgressDots({ stepNumber }: Pick<OnboardingStepProps, 'stepNumber'>) {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress', { stepNumber, stepCount: STEP_NUMBERS.length })}
      style={styles.dots}
    >
      {STEP_NUMBERS.map((dotNumber) => (
        <View
          key={dotNumber}
          style={[
            styles.dot,
            dotNumber === stepNumber && styles.currentDot,
            { backgroundColor: dotNumber <= stepNumber ? colors.accent : colors.borderStrong },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  heading: { gap: spacing.xs },
  dots: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  currentDot: { width: 24 },
});
