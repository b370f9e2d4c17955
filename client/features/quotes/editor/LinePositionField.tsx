import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';

import type { LineFormValues } from './lineForm';

interface LinePositionFieldProps {
  lineCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Reorders a line without a drag gesture. */
export function LinePositionField({ lineCount, style }: LinePositionFieldProps) {
  const { t } = useTranslation('editor');
  const { value: index, onChange } = useController<LineFormValues, 'index'>({ name: 'index' }).field;

  return (
    <View style={[styles.row, style]}>
      <AppText aria-live="polite" style={styles.label}>
        {t('lineSheet.position', { position: index + 1, lineCount })}
      </AppText>
      <IconButton
        icon="arrow-up"
        tone="accent"
        label={t('lineSheet.moveUp')}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        tone="accent"
        label={t('lineSheet.moveDown')}
        disabled={index >= lineCount - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
