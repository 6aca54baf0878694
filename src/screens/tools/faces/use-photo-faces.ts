import { useCallback, useEffect, useMemo, useState } from 'react';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { usePlatform } from '../../../hooks/app/use-platform';
import { useSession } from '../../../hooks/session/use-session';
import { useVaultIndex } from '../../../hooks/vault/use-vault-index';
import type { Box } from '../../../lib/media/box-geometry';
import { toRotatedBox } from '../../../lib/media/rotation';
import type { FaceTag, Item } from '../../../lib/vault';
import { getErrorMessage } from '../../../messages/error-message';
import { detectPhotoFaces } from '../../../services/faces/detect-faces';

interface LabeledFace {
  readonly face: FaceTag;
  /** On the rotated photo. */
  readonly box: Box;
  readonly name: string | undefined;
  /** From 1, counting from the left. */
  readonly number: number;
}

export function usePhotoFaces({ id: itemId, rotation }: Item): readonly LabeledFace[] {
  const faces = useVaultIndex((index) => index.faces);
  const persons = useVaultIndex((index) => index.persons);
  return useMemo(
    () =>
      faces
        .filter((face) => face.itemId === itemId)
        .map((face) => ({ face, box: toRotatedBox(face.box, rotation) }))
        .sort((left, right) => left.box.x - right.box.x)
        .map(({ face, box }, faceIndex) => ({
          face,
          box,
          name: persons.find(({ id }) => id === face.personId)?.name,
          number: faceIndex + 1,
        })),
    [faces, itemId, persons, rotation],
  );
}

interface FaceDetection {
  readonly isDetecting: boolean;
  readonly errorMessage: string | null;
  readonly startDetection: () => void;
}

/** Starts by itself for a photo that has not been scanned. */
export function useFaceDetection({ id, isFaceScanned }: Item): FaceDetection {
  const session = useSession();
  const platform = usePlatform();
  const needsDetection = useIsWritable() && !isFaceScanned;
  const [isDetecting, setIsDetecting] = useState(needsDetection);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const startDetection = useCallback(() => {
    const { vault } = session;
    const item = vault.getItem(id);
    if (!item) return;
    setIsDetecting(true);
    setErrorMessage(null);
    session
      .runOperation({ title: null }, ({ signal }) =>
        detectPhotoFaces(platform, vault, item, signal),
      )
      .catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsDetecting(false));
  }, [id, platform, session]);

  useEffect(() => {
    if (needsDetection) startDetection();
  }, [needsDetection, startDetection]);

  return { isDetecting, errorMessage, startDetection };
}
