export interface Mp4Description {
  width: number;
  height: number;
  quarterTurnCount: number;
  durationMs: number;
  headerVersion: 0 | 1;
  hasAudioTrackFirst: boolean;
  hasVideoTrack: boolean;
}

const encodeUint32s = (...values: number[]) =>
  Buffer.concat(values.map((value) => Buffer.from((value >>> 0).toString(16).padStart(8, '0'), 'hex')));

export function buildBox(type: string, ...content: Buffer[]) {
  const payload = Buffer.concat(content);
  return Buffer.concat([encodeUint32s(payload.length + 8), Buffer.from(type, 'latin1'), payload]);
}

/** The header of a box whose size is in the 64-bit field. */
export function buildLargeBoxHeader(type: string, size: number) {
  return Buffer.concat([encodeUint32s(1), Buffer.from(type, 'latin1'), encodeUint32s(size / 2 ** 32, size)]);
}

export function buildMovieBox(description: Mp4Description) {
  const { width, height, quarterTurnCount, durationMs, headerVersion } = description;
  const encodeTime = (value: number) => (headerVersion === 1 ? encodeUint32s(0, value) : encodeUint32s(value));
  const versionAndDates = Buffer.concat([encodeUint32s(headerVersion << 24), encodeTime(0), encodeTime(0)]);
  const cosine = Math.round(Math.cos((quarterTurnCount * Math.PI) / 2)) << 16;
  const sine = Math.round(Math.sin((quarterTurnCount * Math.PI) / 2)) << 16;
  const matrix = encodeUint32s(cosine, sine, 0, -sine, cosine, 0, 0, 0, 1 << 30);

  const buildTrack = (handlerType: string, sampleEntryType: string) =>
    buildBox(
      'trak',
      buildBox(
        'tkhd',
        versionAndDates,
        encodeUint32s(1, 0),
        encodeTime(durationMs),
        Buffer.alloc(16),
        matrix,
        encodeUint32s(width << 16, height << 16),
      ),
      buildBox(
        'mdia',
        buildBox('hdlr', Buffer.alloc(8), Buffer.from(handlerType), Buffer.alloc(13)),
        buildBox(
          'minf',
          buildBox('stbl', buildBox('stsd', encodeUint32s(0, 1), buildBox(sampleEntryType, Buffer.alloc(78)))),
        ),
      ),
    );

  return buildBox(
    'moov',
    buildBox('mvhd', versionAndDates, encodeUint32s(1000), encodeTime(durationMs), Buffer.alloc(80)),
    ...(description.hasAudioTrackFirst ? [buildTrack('soun', 'mp4a')] : []),
    ...(description.hasVideoTrack ? [buildTrack('vide', 'avc1')] : []),
  );
}
