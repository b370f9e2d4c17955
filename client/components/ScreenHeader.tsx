import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { sizes, spacing } from '@/constants/theme';

const LEFT_ACTION_ICONS = { back: 'chevron-left', close: 'x' } as const;

export interface ScreenHeaderProps {
  title?: string;
  leftAction?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onLeftActionPress?: () => void;
  rightAction?: ReactNode;
}

export function ScreenHeader({ title, leftAction = 'back', onLeftActionPress, rightAction }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!title && leftAction === 'none' && !rightAction) {
    return null;
  }

  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leftAction !== 'none' && (
          <IconButton
            icon={LEFT_ACTION_ICONS[leftAction]}
            label={t(`actions.${leftAction}`)}
            onPress={onLeftActionPress ?? navigation.goBack}
          />
        )}
      </View>
      {title ? (
        <AppText variant="bodyStrong" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.rightSide]}>{rightAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.header, paddingHorizontal: spacing.xs },
  side: { flex: 1, flexDirection: 'row', minWidth: sizes.touchTarget },
  rightSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
