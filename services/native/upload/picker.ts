import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import type { Resolution } from '@/domain/resolution';
import type { MediaPicker } from '@/services/uploadServices';

const MEDIA_TYPES = { image: 'images', video: 'videos' } as const;

/** The edges of a 16:9 video after each export. A portrait video gets the same edges, turned. */
const EXPORT_PRESETS = [
  { preset: VideoExportPreset.H264_640x480, longEdge: 640, shortEdge: 360 },
  { preset: VideoExportPreset.H264_960x540, longEdge: 960, shortEdge: 540 },
  { preset: VideoExportPreset.H264_1280x720, longEdge: 1280, shortEdge: 720 },
  { preset: VideoExportPreset.H264_1920x1080, longEdge: 1920, shortEdge: 1080 },
];

function selectExportPreset({ width, height }: Resolution): VideoExportPreset {
  const smallestCover = EXPORT_PRESETS.find(
    ({ longEdge, shortEdge }) => longEdge >= Math.max(width, height) && shortEdge >= Math.min(width, height),
  );
  return smallestCover?.preset ?? VideoExportPreset.H264_3840x2160;
}

/** The system picker runs outside the app, so it needs no library permission. */
export const nativePicker: MediaPicker = {
  pickFiles: async ({ kind, output }) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: kind ? [MEDIA_TYPES[kind]] : Object.values(MEDIA_TYPES),
      allowsMultipleSelection: true,
      orderedSelection: true,
      // Any lower quality makes the picker re-encode each photo at full size.
      quality: 1,
      // Without these two, iOS returns HEIC photos and HEVC video in a MOV container.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      videoExportPreset: selectExportPreset(output),
    });
    return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName || uri.slice(uri.lastIndexOf('/') + 1) }));
  },
};
