import type { Route } from '../router';
import { ACCOUNT_ROUTES } from './accounts';
import { CATALOGUE_ROUTES } from './catalogue';
import { COPY_ROUTES } from './copies';
import { DELETION_ROUTES } from './deletions';
import { ISBN_ROUTES } from './isbn';
import { MEDIA_ROUTES } from './media';
import { PASSWORD_ROUTES } from './passwords';
import { PLAN_ROUTES } from './plans';
import { RECORD_ROUTES } from './records';
import { SCHOOL_ROUTES } from './schools';
import { SLOT_ROUTES } from './slots';
import { SYNC_ROUTES } from './sync';
import { USAGE_ROUTES } from './usage';

// The first match wins, so RECORD_ROUTES stays last: `/books/:id` would match `/books/export`.
export const ROUTES: Route[] = [
  ...ACCOUNT_ROUTES,
  ...CATALOGUE_ROUTES,
  ...COPY_ROUTES,
  ...DELETION_ROUTES,
  ...ISBN_ROUTES,
  ...MEDIA_ROUTES,
  ...PASSWORD_ROUTES,
  ...PLAN_ROUTES,
  ...SCHOOL_ROUTES,
  ...SLOT_ROUTES,
  ...SYNC_ROUTES,
  ...USAGE_ROUTES,
  ...RECORD_ROUTES,
];
