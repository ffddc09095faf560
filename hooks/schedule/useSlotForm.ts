import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { createSlotDraft, type SlotDraft } from '@/domain/schedule/slotDraft';
import { slotFormSchema, splitAtMidnight, type SlotFormValues } from '@/domain/schedule/slotForm';
import { removeTarget } from '@/domain/schedule/weekEdits';
import { useSchedule } from './useSchedule';
import { useScheduleEdit } from './useScheduleEdit';

export interface SlotFormRequest {
  initialValues: SlotFormValues;
  /** The slot to edit and the day on which it was tapped; absent for a new slot. */
  edited?: { slotId: string; day: number };
}

interface SlotForm {
  values: SlotFormValues;
  errors: FieldErrors<SlotFormValues>;
  draft: SlotDraft;
  /** The one day that the edit applies to, or `null` for all the slot's days. */
  onlyDay: number | null;
  canSave: boolean;
  isBusy: boolean;
  changeValues: (changes: Partial<SlotFormValues>) => void;
  changeOnlyDay: (day: number | null) => void;
  saveSlot: () => void;
  deleteSlot: () => void;
}

export function useSlotForm({ initialValues, edited }: SlotFormRequest, onDone: () => void): SlotForm {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { schedule } = useWorkspace();
  const { runEdit, isBusy } = useScheduleEdit();
  const [onlyDay, setOnlyDay] = useState<number | null>(null);
  // Fixed for the life of the form, so that a second tap or a retry updates the same slots.
  const [newIds] = useState(() => ({ first: createId(), second: createId() }));

  const form = useForm<SlotFormValues>({ resolver: zodResolver(slotFormSchema), defaultValues: initialValues });
  const { errors } = form.formState;
  const [days, start, end, programId] = useWatch({
    control: form.control,
    name: ['days', 'start', 'end', 'programId'],
  });

  const slots = useSchedule((state) => state.slots);
  const target = useMemo(() => edited && { slotId: edited.slotId, day: onlyDay }, [edited, onlyDay]);
  const draft = useMemo(() => {
    const weekSlots = target ? removeTarget(slots, target) : slots;
    const otherSlots = weekSlots.filter(({ id }) => id !== newIds.first && id !== newIds.second);
    return createSlotDraft({ days, start, end }, otherSlots);
  }, [days, start, end, slots, target, newIds]);

  function changeValues(changes: Partial<SlotFormValues>): void {
    form.reset({ ...form.getValues(), ...changes }, { keepErrors: true });
    void form.trigger();
  }

  const saveSlot = form.handleSubmit((values) => {
    const firstId = edited && onlyDay === null ? edited.slotId : newIds.first;
    const newSlots = splitAtMidnight(values).map((part, index) => ({
      id: index === 0 ? firstId : newIds.second,
      ...part,
      programId: values.programId,
    }));
    const undoTitle = edited && t('schedule.slotChanged');
    return runEdit(() => schedule.getState().saveSlots(newSlots, target), { undoTitle, onDone });
  });

  return {
    values: { days, start, end, programId },
    errors,
    draft,
    onlyDay,
    canSave: Object.keys(errors).length === 0 && draft.conflicts.length === 0 && !draft.isOverLimit,
    isBusy,
    changeValues,
    changeOnlyDay: (day) => {
      setOnlyDay(day);
      changeValues({ days: day === null ? initialValues.days : [day] });
    },
    saveSlot: () => void saveSlot(),
    deleteSlot: () => {
      if (!target) return;
      void runEdit(() => schedule.getState().deleteSlot(target), { undoTitle: t('schedule.slotDeleted'), onDone });
    },
  };
}
