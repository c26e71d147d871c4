import { Parser } from 'htmlparser2';
import escape from 'lodash/escape';
import unescape from 'lodash/unescape';

const EDITOR_TAGS = new Set(['p', 'br', 'strong', 'em', 'u', 'h3', 'ul', 'ol', 'li']);
/** Elements whose content is code, which is removed with them. */
const CODE_TAGS = new Set(['script', 'style']);

/** Keeps only the editor's elements, without attributes, and escapes all text. */
export function sanitizeRichText(html: string): string {
  const parts: string[] = [];
  let isInsideCode = false;
  new Parser({
    onopentagname(tag) {
      isInsideCode = CODE_TAGS.has(tag);
      if (EDITOR_TAGS.has(tag)) {
        parts.push(`<${tag}>`);
      }
    },
    onclosetag(tag) {
      isInsideCode = false;
      if (EDITOR_TAGS.has(tag) && tag !== 'br') {
        parts.push(`</${tag}>`);
      }
    },
    ontext(text) {
      if (!isInsideCode) {
        parts.push(escape(text));
      }
    },
  }).end(html);
  return parts.join('');
}

/** Returns the words of the editor's `html`. It skips the parser, so a search can scan every plan. */
export function extractPlainText(html: string): string {
  const text = html.replace(/<\/?(strong|em|u)>/g, '').replace(/<[^<>]*>|&nbsp;/g, ' ');
  return unescape(text).replace(/\s+/g, ' ').trim();
}

/** An emptied editor yields `<p></p>`, which is stored as an empty string. */
export function normalizeRichText(html: string): string {
  return extractPlainText(html) === '' ? '' : html;
}
