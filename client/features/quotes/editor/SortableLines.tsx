import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AnimatedRef, default as Animated } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { triggerHaptic } from '@/lib/haptics';
import type { DraftLine } from '@/sync/draft';

import { EditableLineRow } from './EditableLineRow';
import { moveLine } from './lineOrder';
import { useDeleteLine } from './useDeleteLine';
import { useEditDraft } from './useEditDraft';
import { useIncrementalCount } from './useIncrementalCount';

/** The callbacks must be stable: a new reference renders every row again. */
export interface SortableLinesProps {
  quoteId: string;
  lines: DraftLine[];
  showVatRate: boolean;
  /** Scrolled when a dragged row reaches its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onScrollEnabledChange: (isEnabled: boolean) => void;
  onOpenLine: (line: DraftLine) => void;
}

export function SortableLines(props: SortableLinesProps) {
  const { quoteId, lines, showVatRate, scrollViewRef, onScrollEnabledChange, onOpenLine } = props;
  const editDraft = useEditDraft(quoteId);
  const deleteLine = useDeleteLine(quoteId);
  const mountedRowCount = useIncrementalCount(lines.length);

  const renderLine = useCallback<SortableGridRenderItem<DraftLine>>(
    ({ item }) => (
      <EditableLineRow
        line={item}
        showVatRate={showVatRate}
        onOpen={onOpenLine}
        onDelete={deleteLine}
        onScrollEnabledChange={onScrollEnabledChange}
      />
    ),
    [showVatRate, onOpenLine, deleteLine, onScrollEnabledChange],
  );

  return (
    <View style={styles.container}>
      <Sortable.Grid
        customHandle
        data={lines.slice(0, mountedRowCount)}
        renderItem={renderLine}
        scrollableRef={scrollViewRef}
        overDrag="none"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={0.6}
        onDragStart={() => triggerHaptic('medium')}
        onDragEnd={({ key, toIndex }) => editDraft((draft) => ({ lines: moveLine(draft.lines, key, toIndex) }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Each row has a top border, and the enclosing card clips that of the first row.
  container: { marginTop: -1 },
});
