import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FieldLayout } from '@/components/FieldLayout';
import { spacing } from '@/constants/theme';
import { CameraPermissionError, useServices } from '@/services';

import { LocalFilePreview } from './DocumentFilePreview';

interface DocumentFileFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field that holds a `LocalFile` or null. */
  name: FieldPath<Values>;
  label?: string;
  help: string;
  /** Opens the photo library instead of the file browser. */
  imagesOnly?: boolean;
  /** Shown until the user picks another file. */
  storedFilePreview?: ReactNode;
}

export function DocumentFileField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  help,
  imagesOnly,
  storedFilePreview,
}: DocumentFileFieldProps<Values, Output>) {
  const { t } = useTranslation('settings', { keyPrefix: 'documents' });
  const { files, linking } = useServices();
  const { field, fieldState } = useController({ control, name });
  const pickFile = () => (imagesOnly ? files.pickImage() : files.pickDocument());
  const picker = useMutation({
    mutationFn: (source: 'files' | 'camera') => (source === 'files' ? pickFile() : files.takePhoto()),
    onSuccess: (file) => file && field.onChange(file),
  });
  const isCameraDenied = picker.error instanceof CameraPermissionError;

  return (
    <FieldLayout
      label={label}
      help={help}
      error={picker.isError && !isCameraDenied ? t('pickerFailure') : fieldState.error?.message}
      style={styles.field}
    >
      {field.value ? <LocalFilePreview file={field.value} /> : storedFilePreview}
      <View style={styles.buttons}>
        <Button
          label={t('pickFile')}
          accessibilityLabel={t('pickFileLabel')}
          icon="upload"
          variant="outline"
          disabled={picker.isPending}
          onPress={() => picker.mutate('files')}
          style={styles.button}
        />
        <Button
          label={t('takePhoto')}
          accessibilityLabel={t('takePhotoLabel')}
          icon="camera"
          variant="outline"
          disabled={picker.isPending}
          onPress={() => picker.mutate('camera')}
          style={styles.button}
        />
      </View>
      {isCameraDenied && (
        <Banner
          tone="warning"
          message={t('cameraDenied')}
          action={{ label: t('openSystemSettings'), onPress: () => linking.openSettings() }}
        />
      )}
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
