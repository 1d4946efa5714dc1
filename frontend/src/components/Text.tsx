import type { ReactElement } from 'react';
import { PixelRatio, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { joinPhoneNumbers } from '../formatting/join-phone-numbers';
import { colors, typography, type ColorName } from '../theme';
import { HyphenatedText } from './HyphenatedText';
import { mapTextChildren } from './map-text-children';

type TextVariant = keyof typeof typography;

interface TextProps extends Omit<NativeTextProps, 'onLayout'> {
  variant?: TextVariant;
  color?: ColorName;
  maxFontSizeMultiplier?: number;
  align?: 'left' | 'center' | 'right';
}

const MAX_FONT_SCALE = 2;
/** Headings start large, so a lower limit keeps their long words on one line at 320 dp. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.25, title: 1.35, heading: 1.7 };

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  children,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE,
  ...textProps
}: TextProps): ReactElement {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontSizeMultiplier);
  const nativeProps = {
    maxFontSizeMultiplier,
    style: [typography[variant], { color: colors[color], textAlign: align }, style],
    ...textProps,
  };
  // Soft hyphens and word joiners would be copied with selectable text.
  if (textProps.selectable) return <NativeText {...nativeProps}>{children}</NativeText>;
  const content = mapTextChildren(children, joinPhoneNumbers);
  return fontScale > 1 ? (
    <HyphenatedText {...nativeProps} fontScale={fontScale}>
      {content}
    </HyphenatedText>
  ) : (
    <NativeText {...nativeProps}>{content}</NativeText>
  );
}
