import type { UploadServices } from '@/services/uploadServices';

export function createBrowserUploadServices(): UploadServices {
  return {};
}
