import Flashlight from 'lucide-react-native/icons/flashlight';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_CHROME_FONT_SCALE, Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import type { ScannerViewProps } from '@/services/scanner';

const MAX_FRAME_SIZE = 280;
const FRAME_CORNERS_PATH =
  'M1 21V11Q1 1 11 1H21 M79 1H89Q99 1 99 11V21 M99 79V89Q99 99 89 99H79 M21 99H11Q1 99 1 89V79';

interface ViewfinderProps extends Omit<ScannerViewProps, 'isTorchOn'> {
  onClose: () => void;
}

export function Viewfinder({ onClose, ...scannerProps }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { ScannerView } = useServices().connect.scanner;
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const frameSize = Math.min(MAX_FRAME_SIZE, Math.min(width, height) * 0.64);

  return (
    <View className="flex-1 bg-background">
      <ScannerView isTorchOn={isTorchOn} {...scannerProps} />
      <View className="pointer-events-none absolute inset-0 items-center px-4">
        <View className="flex-1" />
        <Svg aria-hidden width={frameSize} height={frameSize} viewBox="0 0 100 100">
          <Path d={FRAME_CORNERS_PATH} fill="none" stroke={colors.foreground} strokeWidth={1.6} strokeLinecap="round" />
        </Svg>
        <View className="flex-1 pt-5">
          <View className="rounded-card bg-background/60 px-4 py-2">
            <Text role="heading" variant="strong" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE} className="text-center">
              {t('connect.scan.hint')}
            </Text>
          </View>
        </View>
      </View>
      <View className="absolute inset-x-0 flex-row justify-center gap-24" style={{ bottom: bottom + 24 }}>
        <IconButton isLarge variant="raised" icon={X} label={t('common.close')} onPress={onClose} />
        <IconButton
          isLarge
          variant={isTorchOn ? 'primary' : 'raised'}
          icon={Flashlight}
          label={t(isTorchOn ? 'connect.scan.torchOff' : 'connect.scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
}
