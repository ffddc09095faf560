import type { ResolveMedia } from '@/services/mediaSource';

/** `paused` freezes content where it is. `still` is a fixed picture that starts no timer, animation or player. */
export type Motion = 'playing' | 'paused' | 'still';

export interface PlaybackProps {
  motion: Motion;
  resolveMedia: ResolveMedia;
  /** Returns milliseconds whose UTC fields read as the time to show. Defaults to the phone's local time. */
  getWallClockMs?: () => number;
  /** Draws thumbnails instead of downloading media files; text and clocks still move. */
  usesThumbnails?: boolean;
  /** 0–100. Videos are muted without it. */
  volume?: number;
}
