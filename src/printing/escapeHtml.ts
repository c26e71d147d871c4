import escape from 'lodash/escape';

/** Escapes `text` for an element's content or a quoted attribute, in HTML or SVG. */
export function escapeHtml(text: string): string {
  return escape(text);
}
