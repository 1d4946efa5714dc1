import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { Text } from '../../src/components/Text';
import { renderWithRuntime } from '../support/render-with-runtime';

const LONG_WORD = 'confidentiality';
const TWO_LINE_HEIGHT = 92;

async function renderAtWidth(width: number) {
  await renderWithRuntime(<Text testID="text">{LONG_WORD}</Text>);
  await fireEvent(screen.getByTestId('text'), 'layout', {
    nativeEvent: { layout: { width, height: TWO_LINE_HEIGHT } },
  });
  return screen.getByTestId('text');
}

beforeEach(() => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);
});

it('hyphenates large text whose word is wider than the line', async () => {
  expect(await renderAtWidth(200)).toHaveTextContent(/\u00AD/);
});

it('lets Android use the soft hyphens', async () => {
  expect(await renderAtWidth(200)).toHaveProp('android_hyphenationFrequency', 'normal');
});

it('leaves large text whole when its words fit', async () => {
  expect(await renderAtWidth(350)).toHaveTextContent(LONG_WORD);
});

it('leaves selectable text whole', async () => {
  await renderWithRuntime(<Text selectable>{LONG_WORD}</Text>);
  expect(screen.getByText(LONG_WORD)).not.toHaveProp('onLayout');
});

it.each([1, 2])('keeps phone numbers on one line at fontScale=%d', async (fontScale) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  await renderWithRuntime(<Text testID="text">u-112, 0800 428 428</Text>);
  expect(screen.getByTestId('text')).toHaveProp('children', 'u-\u2060112, 0800\u00A0428\u00A0428');
});
