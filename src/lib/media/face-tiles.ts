import type { Size } from '../geometry';
import { containsCenter, type Box, type Rectangle } from './box-geometry';

/** The smallest face to find, as a share of the photo's longer edge: a group of about forty. */
const TARGET_FACE_SHARE = 0.025;
/** A smaller tile holds no more detail for a detector. */
const MIN_TILE_LENGTH = 320;
/** A box this near to a tile's edge, as a share of the tile, may be part of a face. */
const EDGE_MARGIN = 0.01;
/** A box of this many times `minFaceShare` that the whole photo did not give is a false positive. */
const MAX_SIZE_FACTOR = 1.25;

/**
 * Tiles in which small faces reach `minFaceShare`. They overlap by the largest face that the whole
 * photo does not reveal, so each such face is whole in one of them. Empty if one would cover it all.
 */
export function planFaceTiles(photoSize: Size, minFaceShare: number): Rectangle[] {
  const longEdge = Math.max(photoSize.width, photoSize.height);
  const tileLength = Math.max(
    MIN_TILE_LENGTH,
    Math.round((longEdge * TARGET_FACE_SHARE) / minFaceShare),
  );
  if (tileLength >= longEdge) return [];
  const maxStep = Math.max(tileLength / 2, tileLength - longEdge * minFaceShare);
  const getOffsets = (length: number): number[] => {
    const lastOffset = Math.max(0, length - tileLength);
    const stepCount = Math.ceil(lastOffset / maxStep);
    return Array.from({ length: stepCount + 1 }, (_, stepIndex) =>
      Math.round((lastOffset * stepIndex) / Math.max(1, stepCount)),
    );
  };
  const width = Math.min(tileLength, photoSize.width);
  const height = Math.min(tileLength, photoSize.height);
  return getOffsets(photoSize.height).flatMap((y) =>
    getOffsets(photoSize.width).map((x) => ({ x, y, width, height })),
  );
}

/** `knownBoxes` of the photo, and those of `tileBoxes` that show another whole, small face. */
export function addTileBoxes(
  knownBoxes: readonly Box[],
  tileBoxes: readonly Box[],
  tile: Rectangle,
  photoSize: Size,
  minFaceShare: number,
): Box[] {
  const maxWidth = MAX_SIZE_FACTOR * minFaceShare * Math.max(photoSize.width, photoSize.height);
  const isCut = ({ x, y, w, h }: Box): boolean =>
    (tile.x > 0 && x < EDGE_MARGIN) ||
    (tile.y > 0 && y < EDGE_MARGIN) ||
    (tile.x + tile.width < photoSize.width && x + w > 1 - EDGE_MARGIN) ||
    (tile.y + tile.height < photoSize.height && y + h > 1 - EDGE_MARGIN);
  const newBoxes = tileBoxes
    .filter((box) => !isCut(box) && box.w * tile.width <= maxWidth)
    .map(({ x, y, w, h }) => ({
      x: (tile.x + x * tile.width) / photoSize.width,
      y: (tile.y + y * tile.height) / photoSize.height,
      w: (w * tile.width) / photoSize.width,
      h: (h * tile.height) / photoSize.height,
    }))
    .filter((box) => !knownBoxes.some((knownBox) => containsCenter(knownBox, box)));
  return [...knownBoxes, ...newBoxes];
}
