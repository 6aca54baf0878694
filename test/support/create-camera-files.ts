import sharp from 'sharp';

/** A number is stored as SHORT or LONG, a string as ASCII, and a buffer as UNDEFINED. */
type TagValue = number | string | Buffer | { pointsTo: Buffer | Directory };
type Directory = Record<number, TagValue>;

function encodeUint32(...values: number[]) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

const encodeUint16Pair = (first: number, second: number) => encodeUint32(first * 2 ** 16 + second);
const joinParts = (...parts: (string | Buffer)[]) =>
  Buffer.concat(
    parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part)),
  );

function encodeDirectory(directory: Directory, offset: number): Buffer {
  const tags = Object.entries(directory);
  let data = Buffer.alloc(0);
  const entries = tags.map(([tag, value]) => {
    const encodeEntry = (type: number, count: number, content: number) =>
      joinParts(encodeUint16Pair(Number(tag), type), encodeUint32(count, content));
    if (typeof value === 'number') {
      return value < 2 ** 16 ? encodeEntry(3, 1, value * 2 ** 16) : encodeEntry(4, 1, value);
    }
    const dataOffset = offset + 6 + tags.length * 12 + data.length;
    if (typeof value === 'string' || Buffer.isBuffer(value)) {
      const bytes = typeof value === 'string' ? Buffer.from(`${value}\0`.padEnd(5, '\0')) : value;
      data = joinParts(data, bytes);
      return encodeEntry(typeof value === 'string' ? 2 : 7, bytes.length, dataOffset);
    }
    const { pointsTo } = value;
    data = joinParts(
      data,
      Buffer.isBuffer(pointsTo) ? pointsTo : encodeDirectory(pointsTo, dataOffset),
    );
    return encodeEntry(4, 1, dataOffset);
  });
  return joinParts(Buffer.of(0, tags.length), ...entries, encodeUint32(0), data);
}

export function createTiff(directory: Directory, header = 'MM\0*') {
  return joinParts(header, encodeUint32(8), encodeDirectory(directory, 8));
}

/** Red on the left and blue on the right, without metadata. */
export function createPlainJpeg(width = 64, height = 48) {
  return sharp(Buffer.of(255, 0, 0, 0, 0, 255), { raw: { width: 2, height: 1, channels: 3 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
}

interface PhotoTags {
  jpeg?: Buffer;
  tags?: Directory;
  /** `YYYY:MM:DD HH:mm:ss`, then any offset. */
  date?: string;
  identifier?: string;
  /** The children of an `rdf:Description`. */
  xmp?: string;
}

const XMP_NAMESPACES = {
  dc: 'http://purl.org/dc/elements/1.1/',
  exif: 'http://ns.adobe.com/exif/1.0/',
  GCamera: 'http://ns.google.com/photos/1.0/camera/',
  Container: 'http://ns.google.com/photos/1.0/container/',
  Item: 'http://ns.google.com/photos/1.0/container/item/',
};

export async function createTaggedJpeg({ jpeg, tags, date, identifier, xmp }: PhotoTags = {}) {
  const exifTags: Directory = {
    ...(date && { 0x9003: date }),
    ...(identifier && {
      0x927c: joinParts('Apple iOS\0\0\x01MM', encodeDirectory({ 0x11: identifier }, 14)),
    }),
  };
  const namespaces = Object.entries(XMP_NAMESPACES).map(([name, uri]) => `xmlns:${name}="${uri}"`);
  const packet = `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description ${namespaces.join(' ')}>${xmp}</rdf:Description></rdf:RDF></x:xmpmeta>`;
  const segments = [
    joinParts('Exif\0\0', createTiff({ 0x8769: { pointsTo: exifTags }, ...tags })),
    ...(xmp ? [Buffer.from(packet)] : []),
  ].map((data) => joinParts(encodeUint16Pair(0xffe1, data.length + 2), data));
  const image = jpeg ?? (await createPlainJpeg());
  return joinParts(image.subarray(0, 2), ...segments, image.subarray(2));
}

export async function createPixelMotionPhoto(video: Buffer, jpeg?: Buffer) {
  const xmp = `<GCamera:MotionPhoto>1</GCamera:MotionPhoto><Container:Directory><rdf:Seq>
    <rdf:li rdf:parseType="Resource"><Container:Item Item:Semantic="Primary"/></rdf:li>
    <rdf:li rdf:parseType="Resource">
      <Container:Item Item:Semantic="MotionPhoto" Item:Length="${video.length}"/>
    </rdf:li></rdf:Seq></Container:Directory>`;
  return joinParts(await createTaggedJpeg({ jpeg, date: '2024:07:16 14:03:53', xmp }), video);
}

export async function createSamsungMotionPhoto(video: Buffer, hasPointer = false) {
  const encodeLittleEndian = (...values: number[]) => encodeUint32(...values).swap32();
  const photo = await createTaggedJpeg({ tags: { 0x10f: 'samsung' } });
  const data = hasPointer ? joinParts('mpv2', encodeUint32(photo.length, video.length)) : video;
  const entry = joinParts(encodeLittleEndian(0x0a300000, 16), 'MotionPhoto_Data', data);
  const directory = joinParts(
    'SEFH',
    encodeLittleEndian(107, 1, 0x0a300000, entry.length, entry.length),
  );
  return joinParts(
    photo,
    hasPointer ? video : '',
    entry,
    directory,
    encodeLittleEndian(directory.length),
    'SEFT',
  );
}

/** By MIME type: a 3000 × 2000 sensor held upright, with a 1200 × 800 preview beside a thumbnail. */
export async function createRawFiles(sensorBytes = 1000) {
  const [preview, thumbnail] = [await createPlainJpeg(1200, 800), await createPlainJpeg(160, 120)];
  const createJpegTags = (jpeg: Buffer) => ({ 0x201: { pointsTo: jpeg }, 0x202: jpeg.length });
  const size = { 0x100: 3000, 0x101: 2000 };
  const orientation = { 0x112: 6 };
  // The frame header of a lossless JPEG that is larger than the preview.
  const sensor = joinParts('\xff\xd8\xff\xc3\0\x0b\x0c\x07\xd0\x0b\xb8', Buffer.alloc(sensorBytes));
  const sensorTags = { 0x111: { pointsTo: sensor }, 0x117: sensor.length };
  const createBox = (type: string, ...parts: (string | Buffer)[]) =>
    joinParts(encodeUint32(joinParts(...parts).length + 8), type, ...parts);
  const rafJpeg = await createTaggedJpeg({ jpeg: preview, tags: orientation });
  const olympusSettings = { 0x101: { pointsTo: preview }, 0x102: preview.length };
  const olympusNote = joinParts(
    'OLYMPUS\0MM\x03\0',
    encodeDirectory({ 0x2020: { pointsTo: olympusSettings } }, 12),
  );
  return {
    'image/x-dcraw': createTiff({
      0x100: 160,
      0x101: 120,
      ...orientation,
      0x14a: { pointsTo: { ...size, 0x106: 32803, ...sensorTags } },
      0x111: { pointsTo: preview },
      0x117: preview.length,
      ...createJpegTags(thumbnail),
    }),
    'image/x-canon-cr2': joinParts(
      'MM\0*\0\0\0\x10CR\x02\0\0\0\0\0',
      encodeDirectory(
        {
          ...orientation,
          ...sensorTags,
          ...createJpegTags(preview),
          0x8769: { pointsTo: { 0xa002: 3000, 0xa003: 2000 } },
        },
        16,
      ),
    ),
    'image/x-olympus-orf': createTiff(
      { ...size, ...orientation, 0x8769: { pointsTo: { 0x927c: olympusNote } } },
      'MMOR',
    ),
    'image/x-canon-cr3': joinParts(
      createBox('ftyp', 'crx \0\0\0\x01'),
      createBox('moov', createBox('CMT1', createTiff({ ...size, ...orientation }))),
      createBox(
        'uuid',
        Buffer.alloc(24),
        createBox('PRVW', encodeUint32(0, 0, 0, preview.length), preview),
      ),
    ),
    'image/x-fujifilm-raf': joinParts(
      'FUJIFILMCCD-RAW'.padEnd(84, '\0'),
      encodeUint32(108, rafJpeg.length, 96, 1),
      encodeUint16Pair(0x111, 4),
      encodeUint16Pair(2000, 3000),
      rafJpeg,
    ),
  };
}
