import type { ConnectServices } from './connectServices';
import type { HttpService } from './http';
import type { KeyValueStorage } from './keyValueStorage';
import type { LifecycleService } from './lifecycle';
import type { MediaSourceService } from './mediaSource';
import type { UploadServices } from './uploadServices';

/** The platform capabilities that an entry point hands to `AppRoot`. */
export interface Services {
  http: HttpService;
  storage: KeyValueStorage;
  lifecycle: LifecycleService;
  mediaSource: MediaSourceService;
  /** Returns a random UUID. */
  createId: () => string;
  connect: ConnectServices;
  upload: UploadServices;
}
