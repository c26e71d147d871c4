import { findKnownBook } from '../../services/isbnLookup/knownBooks';
import { HttpError } from '../errors';
import type { Route, RouteRequest } from '../router';
import type { Schemas } from '../types';

function lookUpIsbn(request: RouteRequest): Schemas['BookDetails'] {
  request.authenticateMember();
  const book = findKnownBook(request.id);
  if (!book) {
    throw new HttpError(404, 'not_found');
  }
  return { title: book.title, author: book.author };
}

export const ISBN_ROUTES: Route[] = [{ method: 'GET', path: '/isbn/:id', handle: lookUpIsbn }];
