import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/context/ToastContext';
import { parseScanCode, type ScanCode } from '@/domain/network/scanCode';
import { playSuccessHaptic } from '@/hooks/haptics';

/** About the time that a toast stays on screen. */
const REPEAT_INTERVAL_MS = 4000;

/** Returns the handler of the camera's scans, which repeat twice a second. `onAccepted` is called once at most. */
export function useCodeHandler(onAccepted: (code: ScanCode) => void): (text: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const [toastController] = useState(() => new AbortController());
  const hasAccepted = useRef(false);
  const lastRejection = useRef<{ text: string; atMs: number } | null>(null);

  useEffect(() => () => toastController.abort(), [toastController]);

  function rejectText(text: string): void {
    const previous = lastRejection.current;
    if (previous?.text === text && Date.now() - previous.atMs < REPEAT_INTERVAL_MS) return;
    lastRejection.current = { text, atMs: Date.now() };
    showToast({
      tone: 'error',
      title: t('connect.scan.foreign.title'),
      description: t('connect.scan.foreign.message'),
      signal: toastController.signal,
    });
  }

  return (text) => {
    if (hasAccepted.current) return;
    const code = parseScanCode(text);
    if (!code) return rejectText(text);
    hasAccepted.current = true;
    playSuccessHaptic();
    onAccepted(code);
  };
}
