import { useEffect, useState } from 'react';

/** Android's double-tap timeout of 300 ms, and the duration of the second press. */
const BLOCK_DURATION_MS = 500;

interface DoubleTapGuard {
  readonly isBlocked: boolean;
  readonly blockSecondTap: () => void;
}

/** For a button that both starts and stops, whose second tap would undo the first. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => {
    if (!isBlocked) return;
    const timer = setTimeout(() => setIsBlocked(false), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isBlocked]);
  return { isBlocked, blockSecondTap: () => setIsBlocked(true) };
}
