import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import RepeatOne from 'lucide-react-native/icons/repeat-1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenOffNotice } from '@/components/home/ScreenOffNotice';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { Text } from '@/components/ui/Text';
import { useConnection } from '@/context/ConnectionContext';
import { useFormat } from '@/context/FormatContext';
import { getLoopDurationSec } from '@/domain/playDraft';
import { MIN_LIST_ITEM_COUNT } from '@/domain/playRequest';
import { usePlayForm } from '@/hooks/media/usePlayForm';
import { useSendMedia } from '@/hooks/media/usePlayMedia';
import { useAction } from '@/hooks/useAction';
import { ImageDurationStepper } from './ImageDurationStepper';
import { ItemPreview } from './ItemPreview';
import { PlaylistEditor } from './PlaylistEditor';
import { ScaleChoice } from './ScaleChoice';
import { ScheduleOverrideRow } from './ScheduleOverrideRow';

interface PlaySheetProps {
  /** The media that the operator chose, in order; `null` closes the sheet. */
  mediaIds: string[] | null;
  onClose: () => void;
  onPlayed: () => void;
}

export function PlaySheet({ mediaIds, onClose, onPlayed }: PlaySheetProps): ReactNode {
  return (
    <Sheet isOpen={mediaIds !== null} onClose={onClose}>
      {mediaIds && <PlayForm mediaIds={mediaIds} onPlayed={onPlayed} />}
    </Sheet>
  );
}

function PlayForm({ mediaIds, onPlayed }: { mediaIds: string[]; onPlayed: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { device } = useConnection();
  const { settings, list, items, setMode, setOptions, setOverridesSchedule } = usePlayForm(mediaIds);
  const sendMedia = useSendMedia();
  const { run, isBusy } = useAction();
  const { mode, scale, imageDurationSec, overridesSchedule } = settings;
  const [firstItem] = items;
  const isList = mode === 'list';
  const canPlay = items.length >= (isList ? MIN_LIST_ITEM_COUNT : 1);
  const loopDuration = formatDuration(getLoopDurationSec(items, imageDurationSec));

  const footer = (
    <>
      {!canPlay && (
        <Text variant="detail" tone="warning" aria-live="polite" className="text-center">
          {isList ? t('media.play.tooFewItems', { min: MIN_LIST_ITEM_COUNT }) : t('media.play.missingItem')}
        </Text>
      )}
      <Button
        icon={Play}
        isIconFilled
        label={t('media.play.now')}
        isDisabled={!canPlay}
        isBusy={isBusy}
        onPress={() => run(() => sendMedia(items, settings).then(onPlayed))}
      />
    </>
  );

  return (
    <SheetContent
      title={t('media.play.title', { device: device.name })}
      subtitle={isList ? t('media.play.listSummary', { count: items.length, duration: loopDuration }) : firstItem?.name}
      footer={footer}
    >
      <ScreenOffNotice />
      <SegmentedControl
        label={t('media.play.mode')}
        options={[
          { value: 'single', label: t('media.play.single'), icon: RepeatOne },
          { value: 'list', label: t('media.play.list'), icon: Repeat },
        ]}
        value={mode}
        onChange={setMode}
      />
      {!isList && firstItem && <ItemPreview item={firstItem} scale={scale} />}
      {isList && <PlaylistEditor items={list.items} imageDurationSec={imageDurationSec} onChange={list.setIds} />}
      {isList && items.some(({ kind }) => kind === 'image') && (
        <ImageDurationStepper
          durationSec={imageDurationSec}
          onChange={(durationSec) => setOptions({ imageDurationSec: durationSec })}
        />
      )}
      <ScaleChoice items={items} scale={scale} onChange={(chosenScale) => setOptions({ scale: chosenScale })} />
      <ScheduleOverrideRow overridesSchedule={overridesSchedule} onChange={setOverridesSchedule} />
    </SheetContent>
  );
}
