import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { DecodedImage } from '@/services/uploadServices';
import { decodeImage } from './images';

const LOAD_TIMEOUT_MS = 10_000;

/** On iOS the player has no item to take a frame from until it is ready, even after `replaceAsync` resolves. */
function waitUntilReady(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(settle, LOAD_TIMEOUT_MS);
    const subscription = player.addListener('statusChange', settleIfLoaded);
    settleIfLoaded();

    function settleIfLoaded(): void {
      if (player.status === 'readyToPlay' || player.status === 'error') settle();
    }

    function settle(): void {
      clearTimeout(timer);
      subscription.remove();
      if (player.status === 'readyToPlay') resolve();
      else reject(new Error(`video ${uri} did not load (status ${player.status})`));
    }
  });
}

export async function decodeVideoFrame(uri: string, timeSec: number): Promise<DecodedImage> {
  const player = createVideoPlayer(uri);
  try {
    await waitUntilReady(player, uri);
    const [frame] = await player.generateThumbnailsAsync([timeSec]);
    if (!frame) throw new Error(`video ${uri} has no frame at timeSec ${timeSec}`);
    return await decodeImage(frame).finally(() => frame.release());
  } finally {
    player.release();
  }
}
