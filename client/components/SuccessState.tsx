import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { triggerHaptic } from '@/lib/haptics';

/** Triggers the success haptic and announces `title` when it appears. */
export function SuccessState({ title, ...stateProps }: Omit<EmptyStateProps, 'icon' | 'tone'>) {
  useEffect(() => {
    triggerHaptic('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return <EmptyState icon="check" tone="success" title={title} {...stateProps} />;
}
