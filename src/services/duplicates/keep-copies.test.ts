import { createPhotoVault } from '../../../test/support/create-photo-vault';
import { keepCopies } from './keep-copies';

const LEFT_BOX = { x: 0, y: 0, w: 0.25, h: 0.25 };
const RIGHT_BOX = { ...LEFT_BOX, x: 0.5 };

async function createFixture() {
  const buffer = Buffer.from('same');
  const fixture = await createPhotoVault([
    { name: 'kept', buffer },
    { name: 'exact', buffer, patch: { isFavorite: true, isDocument: true } },
    { name: 'similar', buffer: Buffer.from('other'), patch: { isFavorite: true } },
  ]);
  const { vault, context, getItem } = fixture;
  const persons = ['Anna', 'José'].map((name) => ({ id: vault.createId(), name }));
  const createFace = (name, box, personId) => ({
    id: vault.createId(),
    itemId: getItem(name).id,
    box,
    personId,
  });
  const faces = [
    createFace('kept', LEFT_BOX, null),
    createFace('exact', LEFT_BOX, persons[0].id),
    createFace('exact', RIGHT_BOX, persons[1].id),
    createFace('similar', RIGHT_BOX, persons[0].id),
  ];
  await vault.commitEdits(() => [
    { type: 'putPersons', persons },
    { type: 'putFaces', faces },
  ]);
  const createChoice = (keptName, removedName) => ({
    keptItem: getItem(keptName),
    removedItems: [getItem(removedName)],
  });
  return {
    ...fixture,
    createChoice,
    applyChoice: (choice) => keepCopies({ vault }, [choice], context),
    getFaceNames: (name) =>
      vault
        .getIndex()
        .faces.filter((face) => face.itemId === getItem(name).id)
        .map((face) => persons.find(({ id }) => id === face.personId)?.name)
        .sort(),
  };
}

test('the kept item inherits the flags and face tags of an exact copy, and Undo reverts it all', async () => {
  const { vault, getItem, createChoice, applyChoice, getFaceNames } = await createFixture();
  const before = vault.getIndex();
  const { removedCount, undoChanges } = await applyChoice(createChoice('kept', 'exact'));
  expect(removedCount).toBe(1);
  expect(vault.getIndex().generation).toBe(before.generation + 1);
  expect(getItem('kept')).toMatchObject({ isFavorite: true, isDocument: true, deletedAt: null });
  expect(getItem('exact').deletedAt).not.toBeNull();
  expect(getFaceNames('kept')).toEqual(['Anna', 'José']);

  await undoChanges();
  expect(vault.getIndex().items).toEqual(before.items);
  expect(getFaceNames('kept')).toEqual([undefined]);
});

test('a merely similar photo passes on its favourite flag, but no face tag', async () => {
  const { getItem, createChoice, applyChoice, getFaceNames } = await createFixture();
  await applyChoice(createChoice('kept', 'similar'));
  expect(getItem('kept').isFavorite).toBe(true);
  expect(getFaceNames('kept')).toEqual([undefined]);
});

test('nothing is removed in favour of a damaged copy', async () => {
  const { getItem, damageItem, createChoice, applyChoice } = await createFixture();
  damageItem('kept');
  const result = await applyChoice(createChoice('kept', 'exact'));
  expect(result).toMatchObject({ removedCount: 0, damagedItems: [getItem('kept')] });
  expect(getItem('exact').deletedAt).toBeNull();
});

test('two opposite choices leave one copy', async () => {
  const { getItem, createChoice, applyChoice } = await createFixture();
  await Promise.all(
    [createChoice('kept', 'exact'), createChoice('exact', 'kept')].map(applyChoice),
  );
  expect(['kept', 'exact'].filter((name) => getItem(name).deletedAt === null)).toHaveLength(1);
});
