import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/session/use-session';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { isInterruption } from '../../services/service-error';
import { findOriginals, type OriginalSearch } from '../../services/sources/find-originals';

type SearchResult = { readonly search: OriginalSearch } | { readonly error: unknown };

/** The result is null until the first search ends. An import from a source repeats the search. */
export function useOriginalSearch(): [result: SearchResult | null, repeatSearch: () => void] {
  const session = useSession();
  const sources = useVaultIndex((index) => index.sources);
  const sourceFiles = useVaultIndex((index) => index.sourceFiles);
  const [result, setResult] = useState<SearchResult | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    session
      .runOperation({ title: null }, ({ signal }) => findOriginals(session, signal))
      .then(
        (search) => isCurrent && setResult({ search }),
        (error: unknown) => isCurrent && !isInterruption(error) && setResult({ error }),
      );
    return () => void (isCurrent = false);
  }, [attemptCount, session, sourceFiles, sources]);

  function repeatSearch(): void {
    setResult(null);
    setAttemptCount(attemptCount + 1);
  }
  return [result, repeatSearch];
}
