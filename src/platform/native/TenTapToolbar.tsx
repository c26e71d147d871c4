import { type BridgeState, type EditorBridge, useBridgeState } from '@10play/tentap-editor';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, type TextStyle, View } from 'react-native';

import { radii, sizes, spacing, typography } from '../../constants/theme';
import type { RichTextEditorProps } from '../RichTextEditor';
import { HEADING_LEVEL } from './buildEditorExtensions';

interface TenTapToolbarProps {
  editor: EditorBridge;
  colors: RichTextEditorProps['colors'];
}

interface FormatButton {
  label: string;
  glyph: string;
  glyphStyle?: TextStyle;
  isActive(state: BridgeState): boolean;
  toggleFormat(editor: EditorBridge): void;
}

const FORMAT_BUTTONS: FormatButton[] = [
  {
    label: 'Bold',
    glyph: 'B',
    isActive: state => state.isBoldActive,
    toggleFormat: editor => editor.toggleBold(),
  },
  {
    label: 'Italic',
    glyph: 'I',
    // The bundled fonts have no italic face, so this uses the system font.
    glyphStyle: { fontFamily: undefined, fontStyle: 'italic', fontWeight: 'bold' },
    isActive: state => state.isItalicActive,
    toggleFormat: editor => editor.toggleItalic(),
  },
  {
    label: 'Underline',
    glyph: 'U',
    glyphStyle: { textDecorationLine: 'underline' },
    isActive: state => state.isUnderlineActive,
    toggleFormat: editor => editor.toggleUnderline(),
  },
  {
    label: 'Heading',
    glyph: 'H',
    isActive: state => state.headingLevel === HEADING_LEVEL,
    toggleFormat: editor => editor.toggleHeading(HEADING_LEVEL),
  },
  {
    label: 'Bulleted list',
    glyph: '• –',
    isActive: state => state.isBulletListActive,
    toggleFormat: editor => editor.toggleBulletList(),
  },
  {
    label: 'Numbered list',
    glyph: '1. –',
    isActive: state => state.isOrderedListActive,
    toggleFormat: editor => editor.toggleOrderedList(),
  },
];

/** Replaces the library's toolbar, whose buttons have no accessibility labels. */
export function TenTapToolbar({ editor, colors }: TenTapToolbarProps): ReactElement {
  const state = useBridgeState(editor);
  return (
    <View
      accessibilityRole="toolbar"
      style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {FORMAT_BUTTONS.map(button => {
        const isActive = button.isActive(state);
        const color = isActive ? colors.surface : colors.text;
        return (
          <Pressable
            key={button.label}
            accessibilityRole="button"
            accessibilityLabel={button.label}
            accessibilityState={{ selected: isActive }}
            onPress={() => button.toggleFormat(editor)}
            style={({ pressed }) => [
              styles.button,
              pressed && { backgroundColor: colors.border },
              isActive && { backgroundColor: colors.primary },
            ]}
          >
            <Text style={[typography.section, button.glyphStyle, { color }]}>{button.glyph}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.xs, padding: spacing.xs, borderTopWidth: 1 },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
