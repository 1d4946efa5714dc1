import type { ReactElement } from 'react';

import { ListCard } from '../../src/components/ListCard';
import { ListRow } from '../../src/components/ListRow';
import type { Guide } from '../../src/guides/guides';
import { useAppNavigation } from '../navigation/hooks';
import { GUIDE_ICONS } from './guide-icons';

export function GuideList({ guides }: { guides: Guide[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListCard>
      {guides.map(({ id, title, question }) => (
        <ListRow
          key={id}
          testID={`guide-open-${id}`}
          icon={GUIDE_ICONS[id]}
          title={title}
          subtitle={question}
          onPress={() => navigation.push('Guide', { guideId: id })}
        />
      ))}
    </ListCard>
  );
}
