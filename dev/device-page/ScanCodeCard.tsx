import { create } from 'qrcode';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

const CODE_SIZE = 156;
/** The margin, in modules, that ISO/IEC 18004 requires. */
const QUIET_ZONE = 4;

export const ScanCodeCard = memo(function ScanCodeCard({ title, text }: { title: string; text: string }): ReactNode {
  const { size, data } = create(text).modules;
  const extent = size + 2 * QUIET_ZONE;
  const drawModule = (isDark: number, index: number): string =>
    isDark ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z` : '';

  return (
    <Card style={styles.card}>
      <View role="img" aria-label={title}>
        <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${extent} ${extent}`}>
          <Rect width={extent} height={extent} rx={2} fill="white" />
          <Path d={Array.from(data, drawModule).join('')} fill="black" />
        </Svg>
      </View>
      <View style={styles.description}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail" tone="secondary">
          Paste this text into the scanner of the preview.
        </Text>
        <Text variant="detail" tone="link" selectable>
          {text}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 420,
    gap: 16,
    padding: 16,
  },
  description: { flex: 1, gap: 4 },
});
