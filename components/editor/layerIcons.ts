import Clock from 'lucide-react-native/icons/clock';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Type from 'lucide-react-native/icons/type';
import type { IconSource } from '@/components/ui/Icon';
import type { LayerType } from '@/domain/layer';

export const LAYER_ICONS: Record<LayerType, IconSource> = {
  text: Type,
  scroll: MoveHorizontal,
  clock: Clock,
  image: ImageIcon,
  video: Film,
};
