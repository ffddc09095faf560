import { useEffect, useState } from 'react';
import type { MediaSource, MediaSourceService } from '@/services/mediaSource';
import { loopbackHttp } from '../loopbackHttp';

const objectUrlsByCacheKey = new Map<string, Promise<string>>();

async function downloadToObjectUrl({ uri, headers }: MediaSource): Promise<string> {
  const response = await loopbackHttp.fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned HTTP ${response.status}`);
  return URL.createObjectURL(await response.blob());
}

function getObjectUrl(source: MediaSource): Promise<string> {
  const objectUrl = objectUrlsByCacheKey.get(source.cacheKey) ?? downloadToObjectUrl(source);
  objectUrlsByCacheKey.set(source.cacheKey, objectUrl);
  return objectUrl;
}

/** A browser's video element cannot send headers, so this fake downloads the file to an object URL. */
export const browserMediaSource: MediaSourceService = {
  useLoadableSource(source) {
    const [loaded, setLoaded] = useState<MediaSource | null>(null);
    const { uri, cacheKey } = source;
    const authorization = source.headers?.Authorization ?? '';

    useEffect(() => {
      let isCurrent = true;
      getObjectUrl({ uri, cacheKey, headers: { Authorization: authorization } }).then(
        (objectUrl) => isCurrent && setLoaded({ uri: objectUrl, cacheKey }),
        () => objectUrlsByCacheKey.delete(cacheKey),
      );
      return () => {
        isCurrent = false;
      };
    }, [uri, cacheKey, authorization]);

    return loaded?.cacheKey === cacheKey ? loaded : null;
  },
};
