import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ButtonAction } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { SpringPressable } from '@/components/SpringPressable';
import { sizes, spacing } from '@/constants/theme';

import { ControlPanel } from './ControlPanel';
import { RecordButton } from './RecordButton';

export type IconAction = Required<Omit<ButtonAction, 'loading'>>;

interface IdleControlsProps {
  hint: string;
  busy: boolean;
  onRecord: () => void;
  onType: () => void;
  blankQuoteAction?: IconAction;
}

export function IdleControls({ hint, busy, onRecord, onType, blankQuoteAction }: IdleControlsProps) {
  const { t } = useTranslation('dictation', { keyPrefix: 'actions' });

  return (
    <ControlPanel>
      <View style={styles.row}>
        <View style={styles.side}>
          <SideButton icon="edit-3" label={t('type')} onPress={onType} />
        </View>
        <RecordButton action="start" busy={busy} onPress={onRecord} />
        <View style={styles.side}>{blankQuoteAction && <SideButton {...blankQuoteAction} />}</View>
      </View>
      <AppText variant="small" tone="secondary" align="center">
        {hint}
      </AppText>
    </ControlPanel>
  );
}

function SideButton({ icon, label, onPress }: IconAction) {
  return (
    <SpringPressable aria-label={label} onPress={onPress} pressedScale={0.9} style={styles.sideButton}>
      <IconTile icon={icon} tone="neutral" size={sizes.touchTarget} iconSize={20} round />
      <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.sm },
  side: { flex: 1 },
  // The top margin equals the label's height and gap, which centres the icon on the record button.
  sideButton: { alignItems: 'center', gap: spacing.xs, marginTop: spacing.xl },
});
