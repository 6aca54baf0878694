import type { SodiumApi } from '../../../../ports/sodium-api';
import { splitLengthPrefixed } from '../bytes';
import type { FaceTag, Item, StoredChange, VaultIndex } from '../../model/entities';
import { compareItems } from '../../model/item-order';
import { VaultError } from '../../model/vault-error';
import { applyChanges, parseChanges, updateItemMap } from '../../model/apply-changes';
import { decodeTable } from './column-table';
import { createEmptyIndex, INDEX_SCHEMA } from '../../model/index-schema';
import { documentSchema } from '../../model/document-schema';
import type { SlotHead } from './slot-reader';

export interface DecodedIndex {
  readonly index: VaultIndex;
  readonly itemsById: Map<string, Item>;
}

/** Every function throws `indexDamaged` if authentic bytes are malformed. */
export interface SlotDecoder {
  readonly changes: readonly StoredChange[];
  /** The first segment with the deltas applied. */
  readonly provisionalIndex: DecodedIndex;
  readonly addSegment: (segment: Uint8Array) => void;
  readonly finishDecoding: () => DecodedIndex;
}

export function decodeDelta(sodium: SodiumApi, delta: Uint8Array): StoredChange[] {
  return parseChanges(INDEX_SCHEMA, JSON.parse(sodium.decodeUtf8(delta)));
}

export function createSlotDecoder(sodium: SodiumApi, head: SlotHead): SlotDecoder {
  const items: Item[] = [];
  const faces: FaceTag[] = [];
  const snapshotItemsById = new Map<string, Item>();
  let isSorted = true;

  function runDecodingStep<Result>(step: () => Result): Result {
    try {
      return step();
    } catch (cause) {
      throw new VaultError('indexDamaged', `${head.path} has a malformed record`, { cause });
    }
  }

  function addTable(bytes: Uint8Array): void {
    const table = decodeTable({ sodium, indexSchema: INDEX_SCHEMA }, bytes);
    if (table.table === 'faces') {
      (table.rows as FaceTag[]).forEach((face) => faces.push(face));
      return;
    }
    let previousItem = items[items.length - 1];
    for (const item of table.rows as Item[]) {
      // UTC-only dates move relative to wall-clock dates when the time zone changes.
      if (previousItem && previousItem.timelineMs <= item.timelineMs) {
        isSorted &&= compareItems(previousItem, item) < 0;
      }
      previousItem = item;
      items.push(item);
      snapshotItemsById.set(item.id, item);
    }
  }

  return runDecodingStep(() => {
    const [json, firstTable] = splitLengthPrefixed(head.firstSegment);
    const snapshotDocument = documentSchema.parse(JSON.parse(sodium.decodeUtf8(json)));
    const changes = head.deltas.flatMap((delta) => decodeDelta(sodium, delta));
    addTable(firstTable);

    function buildIndex(itemsById: Map<string, Item>): DecodedIndex {
      if (itemsById.size !== items.length) throw new RangeError('item ids are not unique');
      const sortedItems = isSorted ? items.slice() : items.slice().sort(compareItems);
      const snapshot = {
        ...createEmptyIndex(''),
        ...snapshotDocument,
        generation: 0,
        items: sortedItems,
        faces: faces.slice(),
      };
      const { index, itemChanges } = applyChanges(snapshot, itemsById, changes, head.generation);
      updateItemMap(itemsById, itemChanges);
      return { index, itemsById };
    }

    const provisionalIndex = buildIndex(new Map(snapshotItemsById));
    return {
      changes,
      provisionalIndex,
      addSegment: (segment) => runDecodingStep(() => addTable(segment)),
      finishDecoding: () =>
        head.segmentCount === 1
          ? provisionalIndex
          : runDecodingStep(() => buildIndex(snapshotItemsById)),
    };
  });
}
