import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useConnection } from '@/context/ConnectionContext';
import { listRescaleCandidates } from '@/domain/programs/rescale';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useRescalePrograms } from '@/hooks/programs/useRescalePrograms';
import type { ProgramsState } from '@/stores/programs/programsState';

function isOfferDue({ programs, isReconciled, deviceSummary }: ProgramsState): boolean {
  if (!isReconciled || !deviceSummary || deviceSummary.isRescaleAnswered) return false;
  return listRescaleCandidates(programs, deviceSummary.resolution).some(({ syncState }) => syncState !== 'synced');
}

/** Offers, once for each new output resolution and on any screen, to rescale the programs of another size. */
export function RescalePrompt(): null {
  const isDue = usePrograms(isOfferDue);
  const isLinkUp = useStore(useConnection().link, ({ phase }) => phase === 'connected');
  const { offerRescale } = useRescalePrograms();
  const [isOffering, setIsOffering] = useState(false);

  useEffect(() => {
    if (!isDue || !isLinkUp || isOffering) return;
    setIsOffering(true);
    void offerRescale().then(() => setIsOffering(false));
  }, [isDue, isLinkUp, isOffering, offerRescale]);

  return null;
}
