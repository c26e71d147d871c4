import clamp from 'lodash/clamp';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, Text, type TextStyle, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { fonts, spacing } from '../../../constants/theme';
import {
  parseRichTextBlocks,
  type TextBlock,
  type TextSpan,
} from '../../../domain/plans/richTextBlocks';

const MAX_INDENT_DEPTH = 4;

function listSpanStyles(span: TextSpan, block: TextBlock): (TextStyle | false)[] {
  const isBold = span.isBold || block.isHeading;
  return [
    isBold && styles.bold,
    span.isItalic && styles.italic,
    span.isItalic && isBold && styles.boldItalic,
    span.isUnderlined && styles.underlined,
  ];
}

function Block({ block, isFirst }: { block: TextBlock; isFirst: boolean }): ReactElement {
  const paddingStart = clamp(block.listDepth - 1, 0, MAX_INDENT_DEPTH) * spacing.xl;
  return (
    <View style={[styles.block, block.isHeading && !isFirst && styles.heading, { paddingStart }]}>
      {block.listDepth > 0 && (
        <AppText color="primary" style={styles.marker}>
          {block.marker}
        </AppText>
      )}
      <AppText style={styles.text}>
        {block.spans.map((span, index) => (
          <Text key={index} style={listSpanStyles(span, block)}>
            {span.text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

/** Draws rich text as native text, so nothing in it can run or load. */
export function RichTextView({ html }: { html: string }): ReactElement {
  const blocks = useMemo(() => parseRichTextBlocks(html), [html]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} isFirst={index === 0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.xs },
  block: { flexDirection: 'row' },
  heading: { marginTop: spacing.sm },
  marker: { minWidth: spacing.xl, paddingEnd: spacing.xs },
  text: { flex: 1 },
  bold: { fontFamily: fonts.bold },
  // The bundled Inter has no italic face, and iOS does not slant a font that lacks one.
  italic: { fontFamily: 'System', fontStyle: 'italic' },
  boldItalic: { fontWeight: 'bold' },
  underlined: { textDecorationLine: 'underline' },
});
