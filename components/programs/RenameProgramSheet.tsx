import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { programNameSchema } from '@/domain/program';
import { useSendPrograms } from '@/hooks/programs/useSendPrograms';
import { useAction } from '@/hooks/useAction';
import { ProgramNameField } from './ProgramNameField';

const formSchema = z.object({ name: programNameSchema });

interface RenameFormProps {
  programId: string;
  onClose: () => void;
}

function RenameForm({ programId, onClose }: RenameFormProps): ReactNode {
  const { t } = useTranslation();
  const { programs } = useWorkspace();
  const connection = useOptionalConnection();
  const sendPrograms = useSendPrograms();
  const { run, isBusy } = useAction();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: programs.getState().programsById.get(programId)?.name ?? '' },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'name' });

  const submitName = handleSubmit(({ name }) => {
    // A rename does not send other edits that the operator has held back.
    const shouldSend = connection && programs.getState().programsById.get(programId)?.syncState === 'synced';
    return run(async () => {
      await programs.getState().renameProgram(programId, name);
      onClose();
      if (shouldSend) await sendPrograms([programId]);
    });
  });

  return (
    <SheetContent
      title={t('programs.rename.title')}
      footer={<Button label={t('common.save')} isBusy={isBusy} onPress={submitName} />}
    >
      <ProgramNameField
        hasAutoFocus
        value={field.value}
        error={fieldState.error}
        onChange={field.onChange}
        onSubmit={() => submitName()}
      />
    </SheetContent>
  );
}

/** Renames the saved program, and on the connected device too if the program was `synced`. */
export function RenameProgramSheet({ isOpen, ...formProps }: RenameFormProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <RenameForm {...formProps} />
    </Sheet>
  );
}
