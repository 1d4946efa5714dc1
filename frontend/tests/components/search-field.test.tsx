import { fireEvent, screen } from '@testing-library/react-native';

import { SearchField } from '../../src/components/SearchField';
import { getVault } from '../../src/vault/get-vault';
import { renderWithRuntime } from '../support/render-with-runtime';

it('postpones the idle lock when text is typed', async () => {
  const { runtime } = await renderWithRuntime(<SearchField testID="search" label="Search" />);
  const recordActivity = jest.spyOn(getVault(runtime).autoLock, 'recordActivity');
  await fireEvent.changeText(screen.getByTestId('search'), 'clinic');
  expect(recordActivity).toHaveBeenCalled();
});

it('keeps typed words from the keyboard', async () => {
  await renderWithRuntime(<SearchField testID="search" label="Search" />);
  expect(screen.getByTestId('search').props).toMatchObject({ autoCorrect: false, autoComplete: 'off' });
});
