import type { ReactElement } from 'react';

import { ListCard } from '../../components/ListCard';
import type { Helpline } from '../helplines';
import { HelplineRow } from './HelplineRow';

export function HelplineList({ helplines }: { helplines: readonly Helpline[] }): ReactElement {
  return (
    <ListCard testID="helpline-list">
      {helplines.map((helpline) => (
        <HelplineRow key={helpline.id} helpline={helpline} />
      ))}
    </ListCard>
  );
}
