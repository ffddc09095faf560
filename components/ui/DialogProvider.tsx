import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DialogContext, type DialogRequest, type ShowDialog } from '@/context/DialogContext';
import { CoverableView } from './CoverableView';
import { Dialog } from './Dialog';

interface PendingDialog {
  request: DialogRequest<string>;
  resolve: (value: string | null) => void;
}

/** Shows requested dialogs one at a time, in order. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<PendingDialog[]>([]);
  const [current] = queue;

  const showDialog = useCallback((request: DialogRequest<string>) => {
    Keyboard.dismiss();
    return new Promise<string | null>((resolve) => setQueue((pending) => [...pending, { request, resolve }]));
  }, []);

  function chooseAction(value: string | null): void {
    setQueue((pending) => pending.filter((dialog) => dialog !== current));
    current?.resolve(value);
  }

  return (
    <DialogContext value={showDialog as ShowDialog}>
      <CoverableView isCovered={current !== undefined} className="flex-1">
        {children}
      </CoverableView>
      {current && <Dialog {...current.request} onChoose={chooseAction} />}
    </DialogContext>
  );
}
