import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Markdown, { AstRenderer, MarkdownIt } from 'react-native-markdown-display';

import { AppText } from '../../components/AppText';
import { NORMAL_THEME } from '../../components/theme';

const styles = StyleSheet.create({
  body: { gap: 10 },
  heading: { marginTop: 6 },
  paragraph: { fontSize: 16, lineHeight: 25 },
  strong: { fontFamily: NORMAL_THEME.fonts.semibold },
});

const renderEmphasis = (node, children) => (
  <AppText key={node.key} style={[styles.paragraph, styles.strong]}>
    {children}
  </AppText>
);

// The supported syntax. The library's own rules have fixed colours, which red mode cannot reach.
const MARKDOWN_RULES = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <AppText key={node.key} role="heading" variant="subtitle" style={styles.heading}>
      {children}
    </AppText>
  ),
  paragraph: (node, children) => (
    <AppText key={node.key} style={styles.paragraph}>
      {children}
    </AppText>
  ),
  strong: renderEmphasis,
  em: renderEmphasis,
  textgroup: (node, children) => children,
  text: (node) => node.content,
};

// By default the component constructs a parser, a renderer and a style sheet on every render.
const MARKDOWN_PARSER = MarkdownIt({ typographer: true });
const MARKDOWN_RENDERER = new AstRenderer(MARKDOWN_RULES, {});

export const LessonMarkdown = memo(function LessonMarkdown({ markdown }) {
  return (
    <Markdown markdownit={MARKDOWN_PARSER} renderer={MARKDOWN_RENDERER}>
      {markdown}
    </Markdown>
  );
});
