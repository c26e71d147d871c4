/** Answers the part of Open Library's Books API and Covers API that the server calls. */
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { drawCoverPng } from './drawCover';
import { findKnownBook, KNOWN_BOOKS, type KnownBook } from './knownBooks';

const COVER_PATH_PATTERN = /^\/b\/id\/(\d+)-L\.png$/;

function buildEdition(book: KnownBook, origin: string): object {
  return {
    title: book.title,
    // Open Library omits empty values.
    ...(book.author && { authors: [{ name: book.author }] }),
    identifiers: { isbn_13: [book.isbn] },
    cover: { large: `${origin}/b/id/${KNOWN_BOOKS.indexOf(book) + 1}-L.png` },
  };
}

function buildBooksReply(url: URL): object {
  const bibkeys = url.searchParams.get('bibkeys')?.split(',') ?? [];
  const entries = bibkeys.flatMap(bibkey => {
    const book = findKnownBook(bibkey.replace('ISBN:', ''));
    return book ? [[bibkey, buildEdition(book, url.origin)] as const] : [];
  });
  return Object.fromEntries(entries);
}

function handleRequest(request: IncomingMessage, response: ServerResponse): void {
  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  const coverId = COVER_PATH_PATTERN.exec(url.pathname)?.[1];
  if (url.pathname === '/api/books.json') {
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(buildBooksReply(url)));
  } else if (coverId) {
    response.writeHead(200, { 'Content-Type': 'image/png' }).end(drawCoverPng(Number(coverId)));
  } else {
    response.writeHead(404).end();
  }
}

createServer(handleRequest).listen(Number(process.env.PORT), '127.0.0.1');
