import type { Resolution } from '../resolution';

/** Keeps a photo sharp if the output resolution is raised later. */
const MIN_LONG_EDGE_PX = 1920;
const MAX_THUMBNAIL_EDGE_PX = 480;
/** Keeps floating-point error from rounding an exact edge up. */
const ROUNDING_TOLERANCE_PX = 1e-6;

function reduceSize({ width, height }: Resolution, scale: number): Resolution {
  const reduceEdge = (edge: number): number => Math.ceil(edge * Math.min(scale, 1) - ROUNDING_TOLERANCE_PX);
  return { width: reduceEdge(width), height: reduceEdge(height) };
}

/** The smallest size of `photo` that covers `output` and keeps the minimum long edge. It never enlarges. */
export function getPhotoUploadSize(photo: Resolution, output: Resolution): Resolution {
  const longEdgeScale = MIN_LONG_EDGE_PX / Math.max(photo.width, photo.height);
  return reduceSize(photo, Math.max(output.width / photo.width, output.height / photo.height, longEdgeScale));
}

export function getThumbnailSize(image: Resolution): Resolution {
  return reduceSize(image, MAX_THUMBNAIL_EDGE_PX / Math.max(image.width, image.height));
}
