import { LinearGradient } from 'expo-linear-gradient';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import type { ScannerViewProps } from '@/services/scanner';

/** Stands in for the camera: the text of a code is pasted from the device page. */
export function FakeScannerView({ isTorchOn, onCode }: ScannerViewProps): ReactNode {
  return (
    <LinearGradient colors={[colors.card, isTorchOn ? colors.muted : colors.track, colors.card]} style={styles.picture}>
      <Icon icon={QrCode} size={132} tone="secondary" />
      <View style={styles.field}>
        <TextField
          label="Code text"
          placeholder="Paste a code, then press Enter"
          submitBehavior="submit"
          blurOnSubmit={false}
          onSubmitEditing={({ nativeEvent }) => onCode(nativeEvent.text)}
        />
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  picture: { ...StyleSheet.absoluteFillObject, alignItems: 'center', justifyContent: 'center' },
  field: { position: 'absolute', top: 88, width: '100%', maxWidth: 480, paddingHorizontal: 16 },
});
