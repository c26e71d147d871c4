import { Parser } from 'htmlparser2';

import { sanitizeRichText } from './richText';

export interface TextSpan {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  isUnderlined: boolean;
}

export interface TextBlock {
  isHeading: boolean;
  /** The number of lists around the block. */
  listDepth: number;
  /** The bullet or number, on the first block of a list item. */
  marker: string | null;
  spans: TextSpan[];
}

const INLINE_TAGS = new Set(['strong', 'em', 'u', 'br']);

/** Flattens rich text into paragraphs of styled spans, which native text can draw. */
export function parseRichTextBlocks(html: string): TextBlock[] {
  const blocks: TextBlock[] = [];
  const openTags: string[] = [];
  const lists: { isOrdered: boolean; itemCount: number }[] = [];
  let openBlock: TextBlock | null = null;
  let pendingMarker: string | null = null;

  function appendText(text: string): void {
    if (!openBlock) {
      if (text.trim() === '') {
        return;
      }
      const isHeading = openTags.includes('h3');
      openBlock = { isHeading, listDepth: lists.length, marker: pendingMarker, spans: [] };
      pendingMarker = null;
      blocks.push(openBlock);
    }
    openBlock.spans.push({
      text,
      isBold: openTags.includes('strong'),
      isItalic: openTags.includes('em'),
      isUnderlined: openTags.includes('u'),
    });
  }

  function handleOpenTag(tag: string): void {
    openTags.push(tag);
    openBlock = INLINE_TAGS.has(tag) ? openBlock : null;
    const list = lists.at(-1);
    if (tag === 'br') {
      appendText('\n');
    } else if (tag === 'ul' || tag === 'ol') {
      lists.push({ isOrdered: tag === 'ol', itemCount: 0 });
    } else if (tag === 'li' && list) {
      list.itemCount += 1;
      pendingMarker = list.isOrdered ? `${list.itemCount}.` : '•';
    }
  }

  function handleCloseTag(tag: string): void {
    openTags.pop();
    openBlock = INLINE_TAGS.has(tag) ? openBlock : null;
    if (tag === 'ul' || tag === 'ol') {
      lists.pop();
    } else if (tag === 'li') {
      pendingMarker = null;
    }
  }

  new Parser({
    onopentagname: handleOpenTag,
    onclosetag: handleCloseTag,
    ontext: text => appendText(text.replace(/[\t\n\r ]+/g, ' ')),
  }).end(sanitizeRichText(html));
  return blocks;
}
