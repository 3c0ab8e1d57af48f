/**
 * Returns false, the result of a step that must be retried. The usual cause is a full storage. Nothing
 * has been dequeued then, and the remaining steps can still send mutations to the server.
 */
export function reportSyncException(error: unknown): false {
  console.warn('A sync step threw an exception', error);
  return false;
}
