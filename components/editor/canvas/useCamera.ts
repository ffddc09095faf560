import { useCallback, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/constants/theme';
import { getCloseUpCamera, getFitCamera, type Camera, type Viewport } from '@/domain/editor/viewport';
import type { Frame } from '@/domain/layer';

interface CameraControl {
  camera: SharedValue<Camera>;
  /** The zoom at rest. It does not follow a pinch until the fingers lift. */
  zoom: number;
  setZoom: (zoom: number) => void;
  /** Fits the canvas if it is zoomed, and otherwise zooms in on `frame`, or on the canvas's centre. */
  toggleZoom: (frame: Frame | undefined) => void;
}

export function useCamera(viewport: Viewport): CameraControl {
  const camera = useSharedValue(getFitCamera(viewport));
  const [zoom, setZoom] = useState(1);

  const toggleZoom = useCallback(
    (frame: Frame = { x: 0, y: 0, w: viewport.canvasW, h: viewport.canvasH }) => {
      const target = zoom > 1 ? getFitCamera(viewport) : getCloseUpCamera(frame, viewport);
      camera.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
      setZoom(target.zoom);
    },
    [camera, viewport, zoom],
  );

  return { camera, zoom, setZoom, toggleZoom };
}
