import { Children, useContext, useState, type ReactElement } from 'react';
import { I18nContext } from 'react-i18next';
import { StyleSheet, Text as NativeText, type LayoutChangeEvent, type TextProps } from 'react-native';

import { hasSoftHyphen, hyphenateLongWords, joinPrefixes } from '../formatting/hyphenation';
import { fonts, typography } from '../theme';
import { mapTextChildren } from './map-text-children';

/** The heading font is wider than the body font by this factor. */
const HEADING_WIDTH_RATIO = 1.08;
/** Between the heights of one line and of two, in every text style. */
const MIN_WRAPPED_HEIGHT_EM = 1.8;

interface HyphenatedTextProps extends Omit<TextProps, 'onLayout'> {
  fontScale: number;
}

/** Breaks a word that is wider than the text at a syllable, with a hyphen, instead of at any letter. */
export function HyphenatedText({ fontScale, children, ...textProps }: HyphenatedTextProps): ReactElement {
  const language = useContext(I18nContext)?.i18n.language ?? 'en';
  const [lineWidth, setLineWidth] = useState(Infinity);
  const {
    fontSize = typography.body.fontSize,
    fontFamily,
    textTransform,
  } = StyleSheet.flatten(textProps.style) ?? {};
  const scaledFontSize = fontSize * fontScale;
  const widthRatio =
    fontFamily === fonts.heading || fontFamily === fonts.headingMedium ? HEADING_WIDTH_RATIO : 1;

  const recordLineWidth = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // Hyphens can change the width in turn. Keeping the minimum rules out a layout loop.
    if (layout.height > MIN_WRAPPED_HEIGHT_EM * scaledFontSize)
      setLineWidth(Math.min(lineWidth, layout.width));
  };

  const options = {
    language,
    lineWidthEm: lineWidth / (scaledFontSize * widthRatio),
    isUppercase: textTransform === 'uppercase',
  };
  const hasWrapped = lineWidth !== Infinity;
  const content = mapTextChildren(children, (text) =>
    hasWrapped ? joinPrefixes(hyphenateLongWords(text, options)) : text,
  );
  const isHyphenated = Children.toArray(content).some(
    (part) => typeof part === 'string' && hasSoftHyphen(part),
  );
  return (
    <NativeText
      {...textProps}
      // Android ignores soft hyphens at its default frequency.
      android_hyphenationFrequency={isHyphenated ? 'normal' : 'none'}
      onLayout={recordLineWidth}
    >
      {content}
    </NativeText>
  );
}
