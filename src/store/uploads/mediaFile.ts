import { z } from 'zod';
import type { StoredFileReference } from '../../platform/FileStorage';

export const mediaFileSchema = z.object({
  id: z.string(),
  kind: z.enum(['cover', 'label_sheet', 'plan_export', 'timetable', 'progress_report', 'document']),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  isLandscape: z.boolean(),
  ownerId: z.string().nullable(),
  createdAt: z.string(),
  /** A `failed` upload is not retried until the user asks. */
  uploadState: z.enum(['waiting', 'failed', 'uploaded']),
  /** Why the last upload attempt did not succeed. */
  errorCode: z.string().nullable(),
});

/** A recent PDF, or a cover that is not uploaded yet. */
export type MediaFile = z.infer<typeof mediaFileSchema>;

/** The error code of an upload whose content is no longer on the device. */
export const FILE_MISSING_CODE = 'file_missing';

// iOS appends ".png" to an image path that has no extension. Decoders go by the content.
const COVER_FILE_NAME = 'cover.jpg';

export function getFileReference(file: MediaFile): StoredFileReference {
  const name = file.kind === 'cover' ? COVER_FILE_NAME : file.fileName;
  return { key: file.id, name, mimeType: file.mimeType };
}

export function getCoverReference(mediaId: string): StoredFileReference {
  return { key: mediaId, name: COVER_FILE_NAME, mimeType: 'image/jpeg' };
}
