import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Scaling from 'lucide-react-native/icons/scaling';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import type { ProgramBadge } from '@/domain/programs/programBadges';
import type { Resolution } from '@/domain/resolution';

const BADGE_STYLES = {
  onScreen: { icon: AudioLines, tone: 'link' },
  synced: { icon: Check, tone: 'success' },
  dirty: { icon: RefreshCw, tone: 'warning' },
  conflict: { icon: GitCompareArrows, tone: 'warning' },
  otherSize: { icon: Scaling, tone: 'warning' },
  local: { icon: Smartphone, tone: 'secondary' },
  missingMedia: { icon: ImageOff, tone: 'error' },
  draft: { icon: Pencil, tone: 'secondary' },
} as const;

export function ProgramBadges({ badges, canvasSize }: { badges: ProgramBadge[]; canvasSize: Resolution }): ReactNode {
  const { t } = useTranslation();
  const size = t('programs.size', canvasSize);

  return (
    <View className="flex-row flex-wrap gap-1 pt-1">
      {badges.map((badge) => (
        <Badge key={badge} label={t(`programs.badge.${badge}`, { size })} {...BADGE_STYLES[badge]} />
      ))}
    </View>
  );
}
