import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';

import { colors, fonts, spacing, typography } from '../../src/theme';

// Only these rules are on, so an image, link or HTML tag stays text and nothing is fetched.
const parser = MarkdownIt('zero').enable(['list', 'emphasis', 'newline', 'escape']);

export function ReplyMarkdown({ text }: { text: string }): ReactElement {
  return (
    <Markdown markdownit={parser} style={styles}>
      {text}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { ...typography.body, color: colors.text, gap: spacing.md },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontFamily: fonts.bodyStrong, fontWeight: 'normal' },
  ordered_list: { gap: spacing.sm },
  bullet_list: { gap: spacing.sm },
  ordered_list_icon: {
    minWidth: spacing.lg,
    marginLeft: 0,
    marginRight: spacing.sm,
    color: colors.primary,
    fontFamily: fonts.bodyStrong,
  },
  bullet_list_icon: { marginLeft: spacing.xs, marginRight: spacing.md, color: colors.primary },
});
