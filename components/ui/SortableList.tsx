import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type AnimatedRef } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';
import { colors, MOTION_DURATION_MS, radii } from '@/constants/theme';
import { playTickHaptic } from '@/hooks/haptics';
import { Icon } from './Icon';

const AUTO_SCROLL_EDGE_HEIGHT = 40;
const AUTO_SCROLL_POINTS_PER_SEC = 600;

interface SortableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the row for screen readers. */
  getLabel: (item: Item) => string;
  /** The content of a row, laid out horizontally. The drag handle follows it. */
  renderItem: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** The enclosing scroll view, from `useAnimatedRef`. It scrolls while a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

/** Rows that are reordered by dragging a handle, or by the handle's screen reader actions. */
export function SortableList<Item>(props: SortableListProps<Item>): ReactNode {
  const { items, getKey, getLabel, renderItem, onReorder, scrollRef } = props;

  function moveItem(item: Item, toIndex: number): void {
    const otherItems = items.filter((other) => other !== item);
    onReorder([...otherItems.slice(0, toIndex), item, ...otherItems.slice(toIndex)]);
  }

  return (
    <Sortable.Grid
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View className="flex-row items-center">
          <DragHighlight />
          <View className="flex-1 flex-row items-center">{renderItem(item)}</View>
          <DragHandle
            name={getLabel(item)}
            index={index}
            total={items.length}
            onMove={(toIndex) => moveItem(item, toIndex)}
          />
        </View>
      )}
      onDragStart={playTickHaptic}
      onOrderChange={playTickHaptic}
      onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
      scrollableRef={scrollRef}
      autoScrollActivationOffset={AUTO_SCROLL_EDGE_HEIGHT}
      autoScrollMaxVelocity={AUTO_SCROLL_POINTS_PER_SEC}
      autoScrollMaxOverscroll={0}
      customHandle
      overDrag="none"
      dragActivationDelay={0}
      enableActiveItemSnap={false}
      activeItemScale={1}
      inactiveItemOpacity={1}
      activationAnimationDuration={MOTION_DURATION_MS}
      dropAnimationDuration={MOTION_DURATION_MS}
      itemEntering={null}
      itemExiting={null}
    />
  );
}

function DragHighlight(): ReactNode {
  const { activationAnimationProgress } = useItemContext();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.value }));
  return <Animated.View style={[styles.highlight, opacityStyle]} />;
}

interface DragHandleProps {
  name: string;
  index: number;
  total: number;
  onMove: (toIndex: number) => void;
}

function DragHandle({ name, index, total, onMove }: DragHandleProps): ReactNode {
  const { t } = useTranslation();
  const allMoves = [
    { action: 'moveUp', toIndex: index - 1 },
    { action: 'moveDown', toIndex: index + 1 },
    { action: 'moveToTop', toIndex: 0 },
    { action: 'moveToBottom', toIndex: total - 1 },
  ] as const;
  const moves = allMoves.filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < total);

  function applyMove(actionName: string): void {
    const move = moves.find(({ action }) => action === actionName);
    if (!move) return;
    onMove(move.toIndex);
    AccessibilityInfo.announceForAccessibility(t('media.reorder.moved', { name, position: move.toIndex + 1, total }));
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('media.reorder.handle', { name, position: index + 1, total })}
        accessibilityActions={moves.map(({ action }) => ({ name: action, label: t(`media.reorder.${action}`) }))}
        onAccessibilityAction={({ nativeEvent }) => applyMove(nativeEvent.actionName)}
        className="h-12 w-11 items-center justify-center"
      >
        <Icon icon={GripVertical} tone="secondary" />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  highlight: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.raised, borderRadius: radii.field },
});
