import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useReloadPrograms } from '@/hooks/programs/useReloadPrograms';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Says what a list lacks: programs that failed to load, and stored records that this release cannot open. */
export function LoadNotices(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const loadError = usePrograms((state) => (state.programs.length > 0 ? state.loadError : null));
  const skippedStates = [...usePrograms((state) => state.skippedRecords).values()];
  const { reload, isReloading } = useReloadPrograms();

  return (
    <>
      {loadError !== null && (
        <Notice
          tone="error"
          message={t('programs.loadFailed', { cause: getErrorMessage(loadError).title })}
          action={{ label: t('common.retry'), onPress: reload, isBusy: isReloading }}
        />
      )}
      {(['unreadable', 'newer'] as const).map((state) => {
        const count = skippedStates.filter((skippedState) => skippedState === state).length;
        return count > 0 && <Notice key={state} tone="warning" message={t(`programs.skipped.${state}`, { count })} />;
      })}
    </>
  );
}
