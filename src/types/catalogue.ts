import type { ApiSchemas } from './records';

export type ImportReport = ApiSchemas['ImportReport'];
export type ImportRowError = ApiSchemas['ImportRowError'];
export type ImportedBook = ApiSchemas['ImportedBook'];
export type ColumnField = ApiSchemas['ImportColumn']['field'];

/** The user's corrections to how the server reads a file. */
export type ImportOptions = Omit<ApiSchemas['ImportRequest'], 'file' | 'dryRun'>;
