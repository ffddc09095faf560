import { randomUUID } from 'node:crypto';
import type { Services } from '@/services/services';
import { loopbackHttp } from '../loopbackHttp';
import { createNodeConnectServices } from './connectServices';
import { createFakeLifecycle } from './fakeLifecycle';
import { createMemoryStorage } from './memoryStorage';
import { createNodeUploadServices } from './uploadServices';

/** Fakes for jest and benchmarks. The return type is inferred so that each fake's controls stay visible. */
export function createNodeServices({ discoveryPort }: { discoveryPort: number }) {
  return {
    http: loopbackHttp,
    storage: createMemoryStorage(),
    lifecycle: createFakeLifecycle(),
    mediaSource: { useLoadableSource: (source) => source },
    createId: (): string => randomUUID(),
    connect: createNodeConnectServices(discoveryPort),
    upload: createNodeUploadServices(),
  } satisfies Services;
}
