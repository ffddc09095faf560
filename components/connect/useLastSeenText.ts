import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/context/FormatContext';
import { MS_PER_MINUTE } from '@/domain/timeUnits';

/** Returns "Offline · seen 2 days ago", kept up to date, or `null` for a `lastSeenAt` of `null`. */
export function useLastSeenText(lastSeenAt: string | null): string | null {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (lastSeenAt === null) return;
    const timer = setInterval(() => setNowMs(Date.now()), MS_PER_MINUTE);
    return () => clearInterval(timer);
  }, [lastSeenAt]);

  if (lastSeenAt === null) return null;
  if (nowMs - Date.parse(lastSeenAt) < MS_PER_MINUTE) return t('connect.row.seenJustNow');
  return t('connect.row.lastSeen', { timeAgo: formatTimeAgo(lastSeenAt) });
}
