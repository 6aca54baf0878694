import { dismissOperation, getOperations } from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';
import type { FileSelection, ImportRequest } from './import-entry';
import { importOperation, type ImportRecord } from './import-operation';

// Otherwise each week's import of the camera would leave a card, and a card could say that an
// import has stopped long after another one stored its files.

function listRequests({ input, checkpoints }: ImportRecord): ImportRequest[] {
  return input.concat(
    checkpoints.flat().flatMap((change) => (change.type === 'addRequest' ? change.request : [])),
  );
}

/** A warning about the drive, a deletion or missing locations waits for the user. */
function dismissImports(
  session: VaultSession,
  isSuperseded: (request: ImportRequest, record: ImportRecord) => boolean,
): void {
  for (const record of getOperations(session, importOperation)) {
    const { deletion, counts } = record.outcome ?? {};
    if (!counts || counts.redactedCount > 0 || (deletion && deletion !== 'offered')) continue;
    if (listRequests(record).every((request) => isSuperseded(request, record)))
      void dismissOperation(session, record.id);
  }
}

function getSelection({ tracking }: ImportRequest): FileSelection {
  return tracking?.selection ?? 'all';
}

/** Dismisses the ended imports whose remaining work `requests` do. */
export function dismissRepeatedImports(
  session: VaultSession,
  requests: readonly ImportRequest[],
): void {
  const selections = new Map(
    requests.flatMap((request) =>
      (request.directories ?? []).map(({ uri }) => [uri, getSelection(request)] as const),
    ),
  );
  dismissImports(session, (request, { status }) => {
    const { files = [], directories = [] } = request;
    const remainingSelection = status === 'finished' ? 'new' : getSelection(request);
    return (
      files.length === 0 &&
      directories.every(
        ({ uri }) => selections.get(uri) === 'all' || selections.get(uri) === remainingSelection,
      )
    );
  });
}

/** Free up phone space answers "Delete originals from phone?" for the imports from sources. */
export function dismissSourceImports(session: VaultSession): void {
  const { sources } = session.vault.getIndex();
  dismissImports(
    session,
    ({ tracking }, { outcome }) =>
      outcome?.deletion === 'offered' &&
      outcome.counts.failedCount === 0 &&
      sources.some(({ id }) => id === tracking?.sourceId),
  );
}
