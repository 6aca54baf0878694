import * as z from 'zod';
import type { FaceBox } from '../../../../ports/face-detector';
import type { FaceTag } from '../../model/entities';
import { createDictionaryCodec, createFloat64Codec, textCodec } from './column-codecs';
import type { TableDefinition } from './column-table';

const fractionCodec = createFloat64Codec(0, 1);

export const FACE_TABLE: TableDefinition<FaceTag, Omit<FaceTag, 'box'> & FaceBox> = {
  name: 'faces',
  codecs: {
    id: textCodec,
    itemId: textCodec,
    personId: createDictionaryCodec(z.string().nullable()),
    x: fractionCodec,
    y: fractionCodec,
    w: fractionCodec,
    h: fractionCodec,
  },
  getters: {
    x: (face) => face.box.x,
    y: (face) => face.box.y,
    w: (face) => face.box.w,
    h: (face) => face.box.h,
  },
  knownFields: ['id', 'itemId', 'box', 'personId'],
  createEntities: ({ id, itemId, personId, x, y, w, h }, rowCount) =>
    Array.from({ length: rowCount }, (_, row) => ({
      id: id[row]!,
      itemId: itemId[row]!,
      box: { x: x[row]!, y: y[row]!, w: w[row]!, h: h[row]! },
      personId: personId[row]!,
    })),
};
