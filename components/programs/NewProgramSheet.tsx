import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetContent } from '@/components/ui/SheetContent';
import { useServices } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  canvasSizeSchema,
  DEFAULT_CANVAS_SIZE,
  newProgramFormSchema,
  toCanvasSizeInput,
} from '@/domain/programs/newProgramForm';
import { getUniqueName } from '@/domain/programs/programName';
import type { TemplateId } from '@/domain/programs/templates';
import { useProgramLimit } from '@/hooks/programs/useProgramLimit';
import { useOpenEditor } from '@/hooks/programs/useProgramRoutes';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { useTemplateDesigns } from '@/hooks/programs/useTemplateDesigns';
import { useAction } from '@/hooks/useAction';
import { CanvasSizeFields } from './CanvasSizeFields';
import { ProgramNameField } from './ProgramNameField';
import { TemplatePicker } from './TemplatePicker';

interface NewProgramFormProps {
  onClose: () => void;
  /** Other ways to add a program, under the templates. */
  children?: ReactNode;
}

function NewProgramForm({ onClose, children }: NewProgramFormProps): ReactNode {
  const { t } = useTranslation();
  const { programs } = useWorkspace();
  const deviceResolution = usePrograms(({ deviceSummary }) => deviceSummary?.resolution);
  const openEditor = useOpenEditor();
  const checkLimit = useProgramLimit();
  const { run, isBusy } = useAction();
  // One id for the life of the form, so that Retry makes no second program.
  const [programId] = useState(useServices().createId);
  const [templateId, setTemplateId] = useState<TemplateId>('blank');

  const suggestName = (id: TemplateId): string =>
    getUniqueName(
      t(id === 'blank' ? 'programs.create.untitled' : `programs.template.${id}`),
      programs.getState().programs,
    );

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newProgramFormSchema),
    defaultValues: { name: suggestName(templateId), size: toCanvasSizeInput(DEFAULT_CANVAS_SIZE) },
    mode: 'onChange',
  });
  const name = useController({ control, name: 'name' });
  const size = useController({ control, name: 'size' });
  const resolution = deviceResolution ?? canvasSizeSchema.safeParse(size.field.value).data ?? DEFAULT_CANVAS_SIZE;
  const getDesign = useTemplateDesigns(resolution);

  function chooseTemplate(nextId: TemplateId): void {
    if (name.field.value === suggestName(templateId)) name.field.onChange(suggestName(nextId));
    setTemplateId(nextId);
  }

  const createProgram = handleSubmit(async (values) => {
    if (!checkLimit()) return;
    await run(async () => {
      await programs.getState().saveProgram({ id: programId, name: values.name, ...getDesign(templateId) });
      onClose();
      openEditor(programId);
    });
  });

  return (
    <SheetContent
      title={t('programs.create.title')}
      subtitle={
        deviceResolution
          ? t('programs.create.sizedFor', { size: t('programs.size', deviceResolution) })
          : t('programs.create.chooseSize')
      }
      footer={<Button label={t('programs.create.action')} isBusy={isBusy} onPress={createProgram} />}
    >
      <ProgramNameField value={name.field.value} error={name.fieldState.error} onChange={name.field.onChange} />
      {!deviceResolution && <CanvasSizeFields value={size.field.value} onChange={size.field.onChange} />}
      <TemplatePicker resolution={resolution} getDesign={getDesign} value={templateId} onChange={chooseTemplate} />
      {children}
    </SheetContent>
  );
}

/** Creates a program in the enclosing workspace and opens it. Without a known device, the operator chooses the size. */
export function NewProgramSheet({ isOpen, ...formProps }: NewProgramFormProps & { isOpen: boolean }): ReactNode {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose}>
      <NewProgramForm {...formProps} />
    </Sheet>
  );
}
