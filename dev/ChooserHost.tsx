import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SpringPressable } from '@/components/SpringPressable';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { CANCEL_LABEL, useChooserStore } from './chooser';

export function ChooserHost() {
  const request = useChooserStore((state) => state.request);
  const { colors } = useTheme();
  if (!request) {
    return null;
  }

  const { title, options, onSelect } = request;
  const handleCancel = () => onSelect(options.length);

  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={handleCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.scrim }]}>
        <View style={[styles.dialog, { backgroundColor: colors.card }]}>
          <AppText variant="captionStrong" tone="accent">
            Mode développement
          </AppText>
          <AppText variant="title" role="heading" style={styles.title}>
            {title}
          </AppText>
          {options.map(({ label, description }, index) => (
            <SpringPressable
              key={label}
              aria-label={label}
              onPress={() => onSelect(index)}
              style={[styles.option, { backgroundColor: colors.fill }]}
            >
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="small" tone="secondary">
                {description}
              </AppText>
            </SpringPressable>
          ))}
          <Button variant="text" label={CANCEL_LABEL} onPress={handleCancel} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.sm,
    borderRadius: radii.sheet,
  },
  title: { marginBottom: spacing.sm },
  option: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg, borderRadius: radii.card },
});
