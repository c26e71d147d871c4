const BYTES_PER_KB = 1024;

export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  return sizeKb < 1000 ? `${sizeKb} KB` : `${(sizeKb / BYTES_PER_KB).toFixed(1)} MB`;
}
