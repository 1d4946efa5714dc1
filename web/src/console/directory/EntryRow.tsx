import type { ReactElement } from 'react';

import type { DirectoryEntry } from '../../api/generated';
import { Badge } from '../components/Badge';
import { Button } from '../components/Button';
import { formatDate, formatPhoneNumber } from '../formatting';
import type { EntryAction } from './EntryActionDialog';
import { getEntryType, TYPE_LABELS } from './labels';

type RowAction = EntryAction | 'edit';

const ACTION_LABELS: Record<RowAction, string> = {
  confirm: 'Confirm',
  edit: 'Edit',
  retire: 'Retire',
  restore: 'Restore',
};

function getRowActions(entry: DirectoryEntry): RowAction[] {
  if (entry.isRetired) return ['restore'];
  return entry.kind === 'helpline' ? ['confirm'] : ['edit', 'retire', 'confirm'];
}

function EntryStatus({ entry }: { entry: DirectoryEntry }): ReactElement {
  return (
    <div className="directory-badges">
      {entry.confirmedOn && <Badge tone="success">Confirmed {formatDate(entry.confirmedOn)}</Badge>}
      {entry.verification === 'register' && (
        <Badge tone="neutral">{entry.kind === 'helpline' ? 'In two sources' : 'Official register'}</Badge>
      )}
      {!entry.verified && <Badge tone="warning">Not verified</Badge>}
      {entry.wrongNumberFlagCount > 0 && (
        <Badge tone="error">Wrong number · {entry.wrongNumberFlagCount}</Badge>
      )}
      {entry.closedFlagCount > 0 && <Badge tone="error">Closed · {entry.closedFlagCount}</Badge>}
    </div>
  );
}

export function EntryRow({
  entry,
  onAction,
}: {
  entry: DirectoryEntry;
  onAction: (action: RowAction) => void;
}): ReactElement {
  const area = [entry.town, entry.province].filter(Boolean).join(', ');
  const missingPhoneLabel = entry.category === 'shelter' ? 'Shelter helpline' : 'Not known';
  return (
    <tr data-testid="directory-entry">
      <th scope="row" className="user-text">
        {entry.name}
        <p className="muted">
          {TYPE_LABELS[getEntryType(entry)]} · {area || 'National helpline'}
          {entry.locationPrecision === 'town' && ' · town only'}
        </p>
      </th>
      <td className="numeric directory-phone">
        {entry.phone ? formatPhoneNumber(entry.phone) : <span className="muted">{missingPhoneLabel}</span>}
      </td>
      <td>
        {entry.source}
        <p className="muted">{formatDate(entry.sourceDate)}</p>
      </td>
      <td>
        <EntryStatus entry={entry} />
      </td>
      <td>
        <div className="directory-actions">
          {getRowActions(entry).map((action) => (
            <Button
              key={action}
              variant={action === 'confirm' || action === 'restore' ? 'secondary' : 'plain'}
              aria-label={`${ACTION_LABELS[action]} ${entry.name}`}
              onClick={() => onAction(action)}
              data-testid={`entry-${action}-button`}
            >
              {ACTION_LABELS[action]}
            </Button>
          ))}
        </div>
      </td>
    </tr>
  );
}
