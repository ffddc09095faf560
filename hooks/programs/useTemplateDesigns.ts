import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalConnection } from '@/context/ConnectionContext';
import { useServices } from '@/context/ServicesContext';
import { createTemplateDesign, type TemplateDesign, type TemplateId } from '@/domain/programs/templates';
import type { Resolution } from '@/domain/resolution';

/** Returns a getter of each template's design, with the connected device's media. A design is built once a size. */
export function useTemplateDesigns({ width, height }: Resolution): (templateId: TemplateId) => TemplateDesign {
  const { t } = useTranslation();
  const { createId } = useServices();
  const connection = useOptionalConnection();

  return useMemo(() => {
    const canPlayVideo = (connection?.device.maxVideoLayers ?? 0) > 0;
    const media = (connection?.media.getState().items ?? []).filter(({ kind }) => kind === 'image' || canPlayVideo);
    const designs: Partial<Record<TemplateId, TemplateDesign>> = {};
    return (templateId) =>
      (designs[templateId] ??= createTemplateDesign(templateId, {
        resolution: { width, height },
        media,
        getText: (key) => t(`programs.sample.${key}`),
        createId,
      }));
  }, [t, createId, connection, width, height]);
}
