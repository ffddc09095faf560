import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useFormat } from '@/context/FormatContext';
import type { SlotDraft } from '@/domain/schedule/slotDraft';
import { useSlotForm, type SlotFormRequest } from '@/hooks/schedule/useSlotForm';
import { Button } from '../ui/Button';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SheetContent } from '../ui/SheetContent';
import { DayPicker } from './DayPicker';
import { ProgramField } from './ProgramField';
import { SlotFormNotice } from './SlotFormNotice';
import { TimeRangeFields } from './TimeRangeFields';

interface SlotFormProps {
  request: SlotFormRequest;
  /** Height limit of the fields and buttons, which keeps part of the grid visible above the sheet. */
  maxHeight: number;
  onDraftChange: (draft: SlotDraft) => void;
  onDone: () => void;
}

export function SlotForm({ request, maxHeight, onDraftChange, onDone }: SlotFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormat();
  const form = useSlotForm(request, onDone);
  const { values, errors, draft, onlyDay, changeValues } = form;
  const { edited, initialValues } = request;

  useEffect(() => onDraftChange(draft), [draft, onDraftChange]);

  return (
    <SheetContent title={t(edited ? 'schedule.editSlot' : 'schedule.addSlot')}>
      <View className="gap-2.5" style={{ maxHeight }}>
        <ScrollView nestedScrollEnabled className="-mx-4 shrink grow-0" contentContainerClassName="gap-2 px-4">
          {edited && initialValues.days.length > 1 && (
            <SegmentedControl
              label={t('schedule.form.scope')}
              value={onlyDay === null ? 'all' : 'day'}
              options={[
                { value: 'all', label: t('schedule.form.allItsDays') },
                { value: 'day', label: t('schedule.form.onlyDay', { weekday: formatWeekday(edited.day, 'long') }) },
              ]}
              onChange={(scope) => form.changeOnlyDay(scope === 'day' ? edited.day : null)}
            />
          )}
          {onlyDay === null && <DayPicker days={values.days} onChange={(days) => changeValues({ days })} />}
          <TimeRangeFields
            start={values.start}
            end={values.end}
            isInvalid={errors.end !== undefined || draft.conflicts.length > 0}
            onChange={changeValues}
          />
          <ProgramField programId={values.programId} onChange={(programId) => changeValues({ programId })} />
        </ScrollView>
        <SlotFormNotice errors={errors} draft={draft} />
        <View className="flex-row gap-2">
          {edited && <Button variant="secondary" icon={Trash} label={t('common.delete')} onPress={form.deleteSlot} />}
          <Button
            label={t(draft.parts.length > 1 ? 'schedule.form.splitAndSave' : 'common.save')}
            isDisabled={!form.canSave}
            isBusy={form.isBusy}
            onPress={form.saveSlot}
            className="flex-1"
          />
        </View>
      </View>
    </SheetContent>
  );
}
