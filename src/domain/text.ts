import deburr from 'lodash/deburr';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const APOSTROPHE_PATTERN = /['\u2018\u2019\u02BC]/g;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Orders names as people expect: ignoring case and accents, and with "4B" before "10A". */
export function compareNames(first: string, second: string): number {
  return collator.compare(first, second);
}

/** Removes case, accents and apostrophes, so that "zoe" finds "Zoë". */
export function normalizeSearchText(text: string): string {
  // Most text is ASCII, for which decomposition only costs time.
  const unaccented = NON_ASCII_PATTERN.test(text) ? deburr(text.normalize('NFKD')) : text;
  return unaccented.toLowerCase().replace(APOSTROPHE_PATTERN, '');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** `searchKey` comes from `normalizeSearchText`, and `terms` from `splitSearchTerms`. */
export function matchesSearchTerms(searchKey: string, terms: readonly string[]): boolean {
  return terms.every(term => searchKey.includes(term));
}

const MINOR_WORD_PATTERN = /^(a|an|and|at|for|in|of|on|the|to|with)$/i;

/** Returns up to two initials, skipping words such as "the" where others exist. */
export function getInitials(text: string): string {
  const words = text.match(/[\p{L}\p{N}][^\s]*/gu) ?? [];
  const majorWords = words.filter(word => !MINOR_WORD_PATTERN.test(word));
  return (majorWords.length > 0 ? majorWords : words)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

const numberFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats as "1 book" or "1,200 books". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
