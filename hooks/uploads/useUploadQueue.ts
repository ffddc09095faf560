import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { Upload } from '@/domain/upload/upload';
import { summarizeQueue, type QueueSummary } from '@/domain/upload/uploadQueue';

// Progress changes one upload and neither the ids nor the summary, so it re-renders only callers of `useUpload`.

export function useUpload(uploadId: string): Upload | undefined {
  return useStore(useWorkspace().uploads, ({ uploads }) => uploads.find(({ id }) => id === uploadId));
}

export function useUploadIds(): string[] {
  const selectIds = useShallow(({ uploads }: { uploads: Upload[] }) => uploads.map(({ id }) => id));
  return useStore(useWorkspace().uploads, selectIds);
}

export function useQueueSummary(): QueueSummary {
  const selectSummary = useShallow(({ uploads }: { uploads: Upload[] }) => summarizeQueue(uploads));
  return useStore(useWorkspace().uploads, selectSummary);
}
