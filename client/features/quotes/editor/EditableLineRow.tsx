import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { SwipeRow } from 'react-native-swipe-list-view';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { sizes, spacing } from '@/constants/theme';
import { LineRow } from '@/features/documents/components/LineRow';
import { useTheme } from '@/hooks/useTheme';
import { triggerHaptic } from '@/lib/haptics';
import type { DraftLine } from '@/sync/draft';

/** The share of the window's width past which a released swipe deletes the line. */
const DELETE_THRESHOLD_PERCENT = 30;
/** The library's default of 2 points would turn an imprecise tap into a swipe. */
const SWIPE_ACTIVATION_DISTANCE = 10;

interface EditableLineRowProps {
  line: DraftLine;
  showVatRate: boolean;
  onOpen: (line: DraftLine) => void;
  onDelete: (line: DraftLine) => void;
  onScrollEnabledChange: (isEnabled: boolean) => void;
}

export const EditableLineRow = memo(function EditableLineRow(props: EditableLineRowProps) {
  const { line, showVatRate, onOpen, onDelete, onScrollEnabledChange } = props;
  const { t } = useTranslation(['editor', 'common']);
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [isSwiping, setIsSwiping] = useState(false);

  function deleteSwipedLine() {
    // SwipeRow enables scrolling again from a timer, which it clears when it unmounts.
    onScrollEnabledChange(true);
    triggerHaptic('medium');
    onDelete(line);
  }

  return (
    <SwipeRow
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      rightOpenValue={-width}
      swipeToOpenPercent={DELETE_THRESHOLD_PERCENT}
      directionalDistanceChangeThreshold={SWIPE_ACTIVATION_DISTANCE}
      setScrollEnabled={onScrollEnabledChange}
      swipeGestureBegan={() => setIsSwiping(true)}
      onRowOpen={deleteSwipedLine}
    >
      <View aria-hidden style={isSwiping && [styles.deleteLayer, { backgroundColor: colors.destructive }]}>
        {isSwiping && (
          <>
            <Icon name="trash-2" tone="onPrimary" />
            <AppText variant="smallStrong" tone="onPrimary">
              {t('common:actions.delete')}
            </AppText>
          </>
        )}
      </View>
      <View style={[styles.row, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <SpringPressable pressedScale={1} accessibilityHint={t('lines.editHint')} onPress={() => onOpen(line)}>
          <LineRow line={line} showHints showVatRate={showVatRate} maxLabelLineCount={3} style={styles.line} />
        </SpringPressable>
        <View style={styles.handleColumn}>
          <Sortable.Handle style={styles.handle}>
            <Icon name="menu" size={18} tone="secondary" />
          </Sortable.Handle>
        </View>
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  deleteLayer: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  row: { borderTopWidth: 1 },
  line: { paddingRight: sizes.touchTarget },
  handleColumn: { position: 'absolute', top: 0, right: 0, bottom: 0, width: sizes.touchTarget },
  handle: { flex: 1, alignItems: 'center', paddingTop: 15 },
});
