import { measureTextEm, truncateText } from './measureText';

describe('measureTextEm', () => {
  it('measures wide letters wider than narrow ones', () => {
    expect(measureTextEm('WWW')).toBeGreaterThan(3 * measureTextEm('iii'));
  });

  it.each(['Zoë', 'Zoe\u0308'])('gives the accent in %s no width', text => {
    expect(measureTextEm(text)).toBe(measureTextEm('Zoe'));
  });

  it('allows at least a full em for a Chinese character', () => {
    expect(measureTextEm('王小明')).toBeGreaterThanOrEqual(3);
  });
});

describe('truncateText', () => {
  it('keeps text that fits exactly', () => {
    expect(truncateText('Amara', measureTextEm('Amara'))).toBe('Amara');
  });

  it('drops a space before the ellipsis', () => {
    expect(truncateText('Amara Okafor', measureTextEm('Amara …') + 0.01)).toBe('Amara…');
  });

  it.each([
    ['a surrogate pair', '𠮷'],
    ['a combining sequence', 'e\u0323\u0302'],
    ['a Devanagari conjunct', 'न्या'],
    ['a flag', '🇬🇧'],
    ['a joined emoji', '👩🏽‍🏫'],
  ])('never splits %s', (_name, grapheme) => {
    const maxWidthEm = measureTextEm('…') + 2.9 * measureTextEm(grapheme);

    expect(truncateText(grapheme.repeat(10), maxWidthEm)).toBe(`${grapheme}${grapheme}…`);
  });
});
