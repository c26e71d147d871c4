import type { ComponentType } from 'react';

export interface RichTextEditorProps {
  label: string;
  /** Read once, on mount, so that a later value never replaces what is being typed. */
  initialHtml: string;
  placeholder: string;
  colors: { surface: string; text: string; textMuted: string; primary: string; border: string };
  onChangeHtml(html: string): void;
}

/**
 * Fills its parent with a focused editor and a toolbar above the keyboard. It produces only
 * p, br, strong, em, u, h3, ul, ol and li elements.
 */
export type RichTextEditor = ComponentType<RichTextEditorProps>;
