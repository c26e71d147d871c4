import { Placeholder } from '@tiptap/extensions';
import { EditorContent, useEditor } from '@tiptap/react';
import { StarterKit } from '@tiptap/starter-kit';
import { type CSSProperties, type ReactNode, useState } from 'react';
import type { RichTextEditorProps } from '../../../src/platform/RichTextEditor';
import './richTextEditor.css';

const SUPPORTED_ELEMENTS = StarterKit.configure({
  blockquote: false,
  code: false,
  codeBlock: false,
  heading: { levels: [3] },
  horizontalRule: false,
  link: false,
  strike: false,
  trailingNode: false,
});

const TOOLBAR_BUTTONS = [
  { label: 'Bold', symbol: 'B', format: 'bold', command: 'toggleBold' },
  { label: 'Italic', symbol: <i>I</i>, format: 'italic', command: 'toggleItalic' },
  { label: 'Underline', symbol: <u>U</u>, format: 'underline', command: 'toggleUnderline' },
  { label: 'Heading', symbol: 'H', format: 'heading', command: 'toggleHeading' },
  { label: 'Bulleted list', symbol: '•', format: 'bulletList', command: 'toggleBulletList' },
  { label: 'Numbered list', symbol: '1.', format: 'orderedList', command: 'toggleOrderedList' },
] as const;

export function BrowserRichTextEditor({
  label,
  initialHtml,
  placeholder,
  colors,
  onChangeHtml,
}: RichTextEditorProps): ReactNode {
  const [initialOptions] = useState(() => ({
    content: initialHtml,
    extensions: [SUPPORTED_ELEMENTS, Placeholder.configure({ placeholder })],
    editorProps: { attributes: { role: 'textbox', 'aria-label': label, 'aria-multiline': 'true' } },
  }));
  const editor = useEditor({
    ...initialOptions,
    autofocus: 'end',
    shouldRerenderOnTransaction: true,
    onUpdate: update => onChangeHtml(update.editor.getHTML()),
  });
  const colorVariables: CSSProperties & Record<`--${string}`, string> = {
    '--surface': colors.surface,
    '--text': colors.text,
    '--text-muted': colors.textMuted,
    '--primary': colors.primary,
    '--border': colors.border,
  };

  function toggleFormat(command: (typeof TOOLBAR_BUTTONS)[number]['command']): void {
    const chain = editor.chain().focus();
    (command === 'toggleHeading' ? chain.toggleHeading({ level: 3 }) : chain[command]()).run();
  }

  return (
    <div className="rich-text" style={colorVariables}>
      <EditorContent className="rich-text-content" editor={editor} />
      <div role="toolbar" aria-label="Formatting">
        {TOOLBAR_BUTTONS.map(button => (
          <button
            key={button.format}
            aria-label={button.label}
            aria-pressed={editor.isActive(button.format)}
            // Keeps the focus, and so the selection, in the editor.
            onMouseDown={event => event.preventDefault()}
            onClick={() => toggleFormat(button.command)}
          >
            {button.symbol}
          </button>
        ))}
      </div>
    </div>
  );
}
