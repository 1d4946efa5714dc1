import type { EvidenceItem } from '../../vault/evidence/types';

/** Names the items that stopped an export, so that the user can leave them out. */
export class ExhibitError extends Error {
  override name = 'ExhibitError';

  /** Several `items` are files that the backup lacks; any other `reason` has one item. */
  constructor(
    readonly items: readonly EvidenceItem[],
    readonly reason: unknown,
  ) {
    super(`the originals of ids=${items.map(({ id }) => id).join()} could not be read`);
  }
}
