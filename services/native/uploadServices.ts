import type { UploadServices } from '@/services/uploadServices';

export function createNativeUploadServices(): UploadServices {
  return {};
}
