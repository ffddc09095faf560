import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { Icon } from '../Icon';

interface DragHandleProps {
  name: string;
  index: number;
  total: number;
  gesture: PanGesture;
  /** Called for a screen reader action. */
  onMove: (toIndex: number) => void;
}

export function DragHandle({ name, index, total, gesture, onMove }: DragHandleProps): ReactNode {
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
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={t('media.reorder.handle', { name, position: index + 1, total })}
        accessibilityActions={moves.map(({ action }) => ({ name: action, label: t(`media.reorder.${action}`) }))}
        onAccessibilityAction={({ nativeEvent }) => applyMove(nativeEvent.actionName)}
        collapsable={false}
        className="h-12 w-11 items-center justify-center"
      >
        <Icon icon={GripVertical} tone="secondary" />
      </View>
    </GestureDetector>
  );
}
