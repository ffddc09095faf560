export type UploadServices = Record<string, never>;
