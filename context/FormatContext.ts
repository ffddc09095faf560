import { createContext } from 'react';
import type { Formatters } from '@/locales/formatters';
import { useRequiredContext } from './useRequiredContext';

export const FormatContext = createContext<Formatters | null>(null);

/** Formats numbers, sizes, times and dates in the app's language. */
export function useFormat(): Formatters {
  return useRequiredContext(FormatContext, 'FormatContext');
}
