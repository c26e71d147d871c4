import fc from 'fast-check';

import { extractPlainText, normalizeRichText, sanitizeRichText } from './richText';
import { parseRichTextBlocks } from './richTextBlocks';

describe('sanitizeRichText', () => {
  it('keeps the elements of the editor', () => {
    const html = '<h3>Aim</h3><ol><li><p><strong>a</strong><br><em><u>b</u></em></p></li></ol>';

    expect(sanitizeRichText(html)).toBe(html);
  });

  it.each([
    ['<p>a<script>run()</script></p>', '<p>a</p>'],
    ['<style>p { color: red }</style>a', 'a'],
    ['<p onclick="run()" style="color: red">a</p>', '<p>a</p>'],
    ['<img src="https://images.example/a.png" onerror="run()">a', 'a'],
    ['<a href="https://site.example">a</a><!-- comment -->', 'a'],
    ['<p>&lt;script&gt; 1 < 2', '<p>&lt;script&gt; 1 &lt; 2</p>'],
  ])('converts %s to %s', (html, expected) => {
    expect(sanitizeRichText(html)).toBe(expected);
  });

  it('emits no other markup for any mixture of fragments', () => {
    const fragments = [
      '<',
      '>',
      '</',
      '"',
      ' ',
      'p',
      'script',
      'img src=a',
      '<svg>',
      '<!--',
      '&lt;',
    ];

    fc.assert(
      fc.property(fc.array(fc.constantFrom(...fragments), { maxLength: 30 }), parts => {
        expect(sanitizeRichText(parts.join('')).replace(/<\/?p>/g, '')).not.toMatch(/[<>]/);
      }),
    );
  });
});

describe('extractPlainText', () => {
  it('separates blocks but not styled parts of a word', () => {
    const html = '<p><strong>Frac</strong>tions</p><p>&amp;&nbsp;more</p>';

    expect(extractPlainText(html)).toBe('Fractions & more');
  });
});

describe('normalizeRichText', () => {
  it('converts an emptied editor to an empty string', () => {
    expect(normalizeRichText('<ul><li><p> </p></li></ul><p></p>')).toBe('');
  });
});

describe('parseRichTextBlocks', () => {
  it('numbers and indents nested list items', () => {
    const html = '<ol><li><p>a</p><ul><li><p>b</p></li></ul></li><li><p>c</p><p>d</p></li></ol>';

    const blocks = parseRichTextBlocks(html);

    expect(blocks.map(({ marker, listDepth }) => [marker, listDepth])).toEqual([
      ['1.', 1],
      ['•', 2],
      ['2.', 1],
      [null, 1],
    ]);
  });

  it('combines nested styles in one span', () => {
    const [block] = parseRichTextBlocks('<p>a<br><strong><em>b</em></strong></p>');

    expect(block?.spans).toMatchObject([
      { text: 'a', isBold: false },
      { text: '\n' },
      { text: 'b', isBold: true, isItalic: true, isUnderlined: false },
    ]);
  });
});
