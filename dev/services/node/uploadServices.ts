import type { UploadServices } from '@/services/uploadServices';

export function createNodeUploadServices(): UploadServices {
  return {};
}
