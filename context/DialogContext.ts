import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export interface DialogRequest<Choice extends string> {
  title: string;
  message?: string;
  actions: { value: Choice; label: string; variant?: 'primary' | 'secondary' | 'danger' }[];
  /** Label of the button that resolves to `null`; "Cancel" by default. */
  cancelLabel?: string;
}

/** Resolves to the chosen action's `value`, or to `null` when the dialog is dismissed. */
export type ShowDialog = <Choice extends string>(request: DialogRequest<Choice>) => Promise<Choice | null>;

export const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  return useRequiredContext(DialogContext, 'DialogContext');
}
