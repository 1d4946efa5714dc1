import { screen } from '@testing-library/react-native';

import { Dialog } from '../../src/components/Dialog';
import { Sheet } from '../../src/components/Sheet';
import { renderWithRuntime } from '../support/render-with-runtime';

it('shows a dialog inside a sheet without a second modal on iOS', async () => {
  const dialogProps = { title: 'Title', message: 'Message', confirmLabel: 'Confirm' };
  await renderWithRuntime(
    <Sheet testID="sheet" isVisible title="Sheet" onClose={jest.fn()}>
      <Dialog testID="dialog" isVisible {...dialogProps} onConfirm={jest.fn()} onCancel={jest.fn()} />
    </Sheet>,
  );
  expect(screen.getByTestId('dialog-confirm')).toBeOnTheScreen();
  expect(screen.container.queryAll(({ type }) => type === 'Modal')).toHaveLength(1);
});
