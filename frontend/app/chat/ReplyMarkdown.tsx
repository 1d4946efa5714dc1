import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { Text } from '../../src/components/Text';
import { colors, fonts, spacing, typography } from '../../src/theme';

// Only these rules are on, so an image, link or HTML tag stays text and nothing is fetched.
const parser = MarkdownIt('zero').enable(['list', 'emphasis', 'newline', 'escape']);

const rules: RenderRules = {
  text: (node) => node.content,
  textgroup: (node, children) => <Text key={node.key}>{children}</Text>,
  strong: (node, children) => (
    <Text key={node.key} variant="bodyStrong">
      {children}
    </Text>
  ),
};

export function ReplyMarkdown({ text }: { text: string }): ReactElement {
  return (
    <Markdown markdownit={parser} rules={rules} style={styles}>
      {text}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { ...typography.body, color: colors.text, gap: spacing.md },
  paragraph: { marginTop: 0, marginBottom: 0 },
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
