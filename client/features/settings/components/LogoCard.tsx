import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessages';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SpringPressable } from '@/components/SpringPressable';
import { useToast } from '@/components/Toast';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useCompany } from '@/session';

import { useImageFile, useLogoMutation } from '../queries';

export function LogoCard() {
  const { t } = useTranslation(['settings', 'common']);
  const { colors, tones } = useTheme();
  const confirm = useConfirm();
  const showToast = useToast();
  const { logoFileId } = useCompany();
  const { data: logoFile, isLoading } = useImageFile('/company/logo', logoFileId);
  const { mutate, isPending } = useLogoMutation();
  const isBusy = isPending || isLoading;

  function changeLogo(operation: 'upload' | 'delete') {
    mutate(operation, { onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }) });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('logo.deleteTitle'),
      message: t('logo.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      changeLogo('delete');
    }
  }

  return (
    <Card style={styles.card}>
      <SpringPressable
        aria-busy={isPending}
        disabled={isPending}
        onPress={() => changeLogo('upload')}
        style={styles.button}
      >
        {logoFile && !isBusy ? (
          <Image
            source={{ uri: logoFile.uri }}
            accessibilityLabel={t('logo.imageLabel')}
            contentFit="contain"
            cachePolicy="none"
            style={[styles.thumbnail, { backgroundColor: colors.paper }]}
          />
        ) : (
          <View style={[styles.thumbnail, { backgroundColor: tones.accent.fill }]}>
            {isBusy ? (
              <ActivityIndicator color={tones.accent.text} />
            ) : (
              <Icon name="image" size={24} color={tones.accent.text} />
            )}
          </View>
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong" tone="accent">
            {t(logoFileId ? 'logo.change' : 'logo.add')}
          </AppText>
          <AppText variant="small" tone="secondary">
            {t('logo.detail')}
          </AppText>
        </View>
      </SpringPressable>
      {logoFileId && (
        <IconButton
          icon="trash-2"
          iconSize={20}
          tone="danger"
          label={t('logo.delete')}
          disabled={isPending}
          onPress={confirmDeletion}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
  thumbnail: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  text: { flex: 1 },
});
