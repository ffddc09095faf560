import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** Fades a scrolling row into its ground at both ends. `color` is `#rrggbb`. */
export function EdgeFades({ color }: { color: string }): ReactNode {
  const clearColor = `${color}00`;

  return (
    <>
      <LinearGradient {...HORIZONTAL} colors={[color, clearColor]} style={[styles.fade, { left: 0, width: 8 }]} />
      <LinearGradient {...HORIZONTAL} colors={[clearColor, color]} style={[styles.fade, { right: 0, width: 16 }]} />
    </>
  );
}

const styles = StyleSheet.create({ fade: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' } });
