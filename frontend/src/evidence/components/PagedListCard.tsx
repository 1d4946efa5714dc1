import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/ListCard';

const PAGE_SIZE = 30;

interface PagedListCardProps<Item> {
  /** The button that adds a page is `<testID>-more`. */
  testID: string;
  firstRow: ReactNode;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A sheet's scroll view is not virtualised, so rows are added a page at a time. */
export function PagedListCard<Item>({
  testID,
  firstRow,
  items,
  renderItem,
}: PagedListCardProps<Item>): ReactElement {
  const { t } = useTranslation('evidence');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <ListCard>
        {firstRow}
        {items.slice(0, rowCount).map(renderItem)}
      </ListCard>
      {items.length > rowCount && (
        <Button
          testID={`${testID}-more`}
          variant="text"
          label={t('picker.more')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
