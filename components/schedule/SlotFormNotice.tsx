import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_SLOT_COUNT } from '@/domain/limits';
import type { SlotDraft } from '@/domain/schedule/slotDraft';
import type { SlotFormValues } from '@/domain/schedule/slotForm';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useSlotText } from '@/hooks/schedule/useSlotText';
import { Notice } from '../ui/Notice';

interface SlotFormNoticeProps {
  errors: FieldErrors<SlotFormValues>;
  draft: SlotDraft;
}

/** Says why the slot cannot be saved, or how it will be split. */
export function SlotFormNotice({ errors, draft }: SlotFormNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimes } = useSlotText();
  const [conflict, ...otherConflicts] = draft.conflicts;
  const [firstPart, secondPart] = draft.parts;
  const conflictName = usePrograms((state) => conflict && state.programsById.get(conflict.slot.programId)?.name);

  if (errors.days) return <Notice tone="error" message={t('schedule.form.noDays')} />;
  if (errors.end) return <Notice tone="error" message={t('schedule.form.sameTimes')} />;
  if (conflict) {
    const values = {
      name: conflictName ?? t('schedule.unknownProgram'),
      times: formatTimes({ ...conflict.slot, days: conflict.days }),
    };
    const count = otherConflicts.length;
    const message =
      count > 0 ? t('schedule.form.overlapMore', { ...values, count }) : t('schedule.form.overlap', values);
    return <Notice tone="error" message={message} />;
  }
  if (draft.isOverLimit) {
    return <Notice tone="error" message={t('schedule.invalid.tooManySlots', { limit: MAX_SLOT_COUNT })} />;
  }
  if (!firstPart || !secondPart) return null;
  const message = t('schedule.form.split', { first: formatTimes(firstPart), second: formatTimes(secondPart) });
  return <Notice tone="link" icon={Moon} message={message} />;
}
