import { useEditorStore } from '@/context/EditorContext';
import { updateLayer, type LayerPatch } from '@/domain/editor/design';
import type { Layer } from '@/domain/layer';

interface LayerEditor<Patch> {
  /** One undo step. */
  setFields: (patch: Patch) => void;
  /** For typing and sliding: consecutive changes of the same fields are one undo step, until `endStep`. */
  adjustFields: (patch: Patch) => void;
  endStep: () => void;
}

export function useLayerEditor<Edited extends Layer>({ id }: Edited): LayerEditor<LayerPatch<Edited['type']>> {
  const { editDesign, endStep } = useEditorStore().getState();
  const applyPatch = (patch: LayerPatch, stepKey?: string): void =>
    editDesign((design) => updateLayer(design, id, patch), stepKey);

  return {
    setFields: (patch) => applyPatch(patch),
    adjustFields: (patch) => applyPatch(patch, `${id} ${Object.keys(patch).join()}`),
    endStep,
  };
}
