import type { ReactElement } from 'react';

import { ListCard } from '../../components/ListCard';
import { getHelpline } from '../helplines';
import { HelplineRow } from './HelplineRow';

export function HelplineCard({ helplineId }: { helplineId: string }): ReactElement {
  return (
    <ListCard>
      <HelplineRow helpline={getHelpline(helplineId)} />
    </ListCard>
  );
}
