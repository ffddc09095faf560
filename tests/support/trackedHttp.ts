import { setTimeout as sleep } from 'node:timers/promises';
import { loopbackHttp } from '@/dev/services/loopbackHttp';
import type { HttpService } from '@/services/http';

const IDLE_CHECK_INTERVAL_MS = 2;
const IDLE_CHECK_COUNT = 3;

/** The loopback HTTP service, with a log of its URLs and a way to wait until no request is in flight. */
export function createTrackedHttp() {
  const urls: string[] = [];
  let pendingCount = 0;

  const http: HttpService = {
    ...loopbackHttp,
    fetch: async (url, init) => {
      urls.push(url);
      pendingCount += 1;
      try {
        const response = await loopbackHttp.fetch(url, init);
        return new Response(await response.arrayBuffer(), response);
      } finally {
        pendingCount -= 1;
      }
    },
  };

  async function waitForIdleNetwork() {
    for (let idleCount = 0; idleCount < IDLE_CHECK_COUNT; idleCount = pendingCount === 0 ? idleCount + 1 : 0) {
      await sleep(IDLE_CHECK_INTERVAL_MS);
    }
  }

  return { http, urls, waitForIdleNetwork };
}
