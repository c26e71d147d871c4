import {
  BoldBridge,
  type BridgeExtension,
  BulletListBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  UnderlineBridge,
} from '@10play/tentap-editor';

import { spacing } from '../../constants/theme';
import type { RichTextEditorProps } from '../RichTextEditor';

export const HEADING_LEVEL = 3;

type EditorColors = RichTextEditorProps['colors'];

/**
 * tentap pastes its JSON configuration into a single-quoted script literal, so a quote or a
 * backslash in `text` stops the editor from loading. Unicode escapes survive both parsers.
 */
function escapeConfigurationText(text: string): string {
  return text.replace(
    /[^\w ]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function buildEditorCss(colors: EditorColors): string {
  return `
    body { background: ${colors.surface}; font: 16px/1.5 system-ui, sans-serif; }
    .ProseMirror {
      box-sizing: border-box;
      padding: ${spacing.gutter}px;
      color: ${colors.text};
      caret-color: ${colors.primary};
    }
    .ProseMirror :is(p, h3, ul, ol) { margin: 0 0 ${spacing.sm}px; }
    .ProseMirror .is-editor-empty:first-child::before { color: ${colors.textMuted}; }
  `;
}

/** The editor's schema has only these elements, so pasted content is reduced to them too. */
export function buildEditorExtensions(
  placeholder: string,
  colors: EditorColors,
): BridgeExtension[] {
  return [
    CoreBridge.configureCSS(buildEditorCss(colors)),
    BoldBridge,
    ItalicBridge,
    UnderlineBridge,
    HeadingBridge.configureExtension({ levels: [HEADING_LEVEL] }),
    BulletListBridge,
    OrderedListBridge,
    ListItemBridge,
    HardBreakBridge,
    HistoryBridge,
    PlaceholderBridge.configureExtension({ placeholder: escapeConfigurationText(placeholder) }),
  ];
}
