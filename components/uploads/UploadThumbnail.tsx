import { Image } from 'expo-image';
import FileImage from 'lucide-react-native/icons/file-image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import type { Upload } from '@/domain/upload/upload';

export function UploadThumbnail({ upload: { phase, prepared } }: { upload: Upload }): ReactNode {
  if (phase === 'failed') return <IconTile icon={TriangleAlert} tone="error" />;
  if (!prepared?.thumbnailUri) return <IconTile icon={FileImage} tone="secondary" />;
  return (
    <View aria-hidden className="h-11 w-11 overflow-hidden rounded-field bg-raised">
      <Image source={{ uri: prepared.thumbnailUri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
    </View>
  );
}
