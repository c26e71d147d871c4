import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { HttpError } from '../errors';
import type { Route, RouteRequest } from '../router';
import { saveRecord } from '../saveRecord';
import type { Schemas } from '../types';

const fieldSchema = z.enum(['title', 'author', 'ignored']).catch('ignored');

function buildImportedBook(title: string, author: string, index: number): Schemas['ImportedBook'] {
  const unsupportedFields = { isbn: null, className: null, subjectName: null, gradeLevel: null };
  return {
    ...unsupportedFields,
    rowNumber: index + 1,
    title,
    author: author || null,
    copies: 1,
    notes: '',
  };
}

function buildTitleError({
  rowNumber,
  author,
}: Schemas['ImportedBook']): Schemas['ImportRowError'] {
  const location = { rowNumber, lineNumber: rowNumber + 1 };
  return { ...location, code: 'missing_title', isSkipped: true, title: '', value: author ?? '' };
}

/** Reads only titles and authors, from UTF-8 text with a header, commas and no quoted cells. */
async function importBooks(request: RouteRequest): Promise<Schemas['ImportReport']> {
  const context = request.authenticateMember();
  const form = z.instanceof(FormData).parse(request.body);
  const isDryRun = form.get('dryRun') === 'true';
  const text = await z.instanceof(Blob).parse(form.get('file')).text();
  const [headers = [], ...rows] = text
    .trim()
    .split('\n')
    .map(line => line.split(','));
  if (text.startsWith('%PDF') || text === '') {
    throw new HttpError(422, text ? 'pdf_file' : 'empty_file');
  }

  const fieldNames = form.has('mapping') ? form.getAll('mapping') : headers;
  const mapping = fieldNames.map(name => fieldSchema.parse(String(name).toLowerCase()));
  const blockingCode = mapping.includes('title') ? null : 'title_column_missing';
  if (blockingCode && !isDryRun) {
    throw new HttpError(422, blockingCode);
  }
  const books = rows.map((cells, index) =>
    buildImportedBook(
      cells[mapping.indexOf('title')] ?? '',
      cells[mapping.indexOf('author')] ?? '',
      index,
    ),
  );
  const validBooks = books.filter(book => book.title);
  const rowErrors = books.filter(book => !book.title).map(buildTitleError);
  const storedTitles = context.school.listRecords('books').map(book => book.title);
  const newBooks = validBooks.filter(book => !storedTitles.includes(book.title));
  if (!isDryRun) {
    newBooks.forEach(({ title, author }) =>
      saveRecord(context, 'books', randomUUID(), { title, author }),
    );
  }

  return {
    source: { format: 'csv' },
    hasHeader: true,
    columns: headers.map((header, index) => ({
      header,
      sample: rows[0]?.[index] ?? '',
      field: mapping[index] ?? 'ignored',
    })),
    blockingCode,
    sampleBooks: validBooks.slice(0, 5),
    rowCount: rows.length,
    addedCount: newBooks.length,
    mergedCount: validBooks.length - newBooks.length,
    skippedCount: rowErrors.length,
    newClassNames: [],
    newSubjectNames: [],
    rowErrors,
    rowErrorCount: rowErrors.length,
  };
}

/** Writes only the title column. */
function exportBooks(request: RouteRequest): Response {
  const books = request.authenticateMember().school.listRecords('books');
  const lines = ['Title', ...books.map(book => book.title)];
  return new Response(lines.join('\n'), { headers: { 'Content-Type': 'text/csv' } });
}

export const CATALOGUE_ROUTES: Route[] = [
  { method: 'POST', path: '/books/import', handle: importBooks },
  { method: 'GET', path: '/books/export', handle: exportBooks },
];
