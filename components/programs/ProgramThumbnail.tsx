import { memo, type ReactNode } from 'react';
import { ProgramView, type DrawableProgram } from '@/components/renderer/ProgramView';
import { useResolveMedia } from '@/hooks/media/useResolveMedia';
import { View } from 'react-native';

interface ProgramThumbnailProps {
  program: DrawableProgram;
  width: number;
  maxHeight: number;
}

const BORDER_WIDTH = 1;
const MAX_CORNER_RADIUS = 8;

/** A still picture of `program` at its own aspect ratio, centred in a `width` × `maxHeight` frame. */
export const ProgramThumbnail = memo(function ProgramThumbnail({
  program,
  width,
  maxHeight,
}: ProgramThumbnailProps): ReactNode {
  const resolveMedia = useResolveMedia();
  const aspectRatio = program.canvasW / program.canvasH;
  const pictureWidth = Math.min(width - 2 * BORDER_WIDTH, (maxHeight - 2 * BORDER_WIDTH) * aspectRatio);

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden border border-border bg-surface"
      style={{ width, height: maxHeight, borderRadius: Math.min(maxHeight / 6, MAX_CORNER_RADIUS) }}
    >
      <ProgramView program={program} width={pictureWidth} motion="still" resolveMedia={resolveMedia} />
    </View>
  );
});
