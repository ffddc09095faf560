import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PROGRAM_COLORS } from '@/constants/programColors';
import { colors } from '@/constants/theme';
import { listSlotProgramIds } from '@/domain/schedule/weekEdits';
import type { ScheduleSlot } from '@/domain/slot';
import { usePrograms } from '@/hooks/programs/usePrograms';

export type GetProgramLabel = (programId: string) => { name: string; color: string };

/** Names and colours programs. Colours follow the order of first use, and an edit never changes one on screen. */
export function useProgramLabels(slots: ScheduleSlot[]): GetProgramLabel {
  const { t } = useTranslation();
  const programs = usePrograms((state) => state.programs);
  const usedIds = useMemo(() => listSlotProgramIds(slots), [slots]);
  const [coloredIds, setColoredIds] = useState(() => new Set(usedIds));
  if (usedIds.some((id) => !coloredIds.has(id))) setColoredIds(new Set([...coloredIds, ...usedIds]));

  return useMemo(() => {
    const namesById = new Map(programs.map(({ id, name }) => [id, name]));
    const indexesById = new Map([...coloredIds].map((id, index) => [id, index]));
    return (programId) => ({
      name: namesById.get(programId) ?? t('schedule.unknownProgram'),
      color: PROGRAM_COLORS[(indexesById.get(programId) ?? indexesById.size) % PROGRAM_COLORS.length] ?? colors.link,
    });
  }, [programs, coloredIds, t]);
}
