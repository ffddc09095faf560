export interface MultipartFile {
  partName: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface HttpService {
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  /** Builds a one-part body in the representation that this service's `fetch` encodes. */
  createMultipartBody: (file: MultipartFile) => FormData;
}
