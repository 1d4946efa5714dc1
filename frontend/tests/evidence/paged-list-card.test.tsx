import { screen, userEvent } from '@testing-library/react-native';

import { ListRow } from '../../src/components/ListRow';
import { PagedListCard } from '../../src/evidence/components/PagedListCard';
import { renderWithRuntime } from '../support/render-with-runtime';

function renderRows(rowCount: number) {
  return renderWithRuntime(
    <PagedListCard
      testID="list"
      firstRow={null}
      items={Array.from({ length: rowCount }, (_, index) => `Row ${index}`)}
      renderItem={(title) => <ListRow key={title} testID="row" title={title} />}
    />,
  );
}

it('renders one page of a long list', async () => {
  await renderRows(300);

  expect(screen.getAllByTestId('row')).toHaveLength(30);
});

it('adds the last page and removes its button', async () => {
  await renderRows(31);

  await userEvent.press(screen.getByTestId('list-more'));

  expect(screen.getAllByTestId('row')).toHaveLength(31);
  expect(screen.queryByTestId('list-more')).toBeNull();
});
