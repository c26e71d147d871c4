import { getShortCode } from '../tagCode';

/** Returns a generator of tag ids whose short codes are neither taken nor repeated. */
export function createTagIdGenerator(
  createId: () => string,
  isShortCodeTaken: (id: string) => boolean,
): () => string {
  const issuedShortCodes = new Set<string>();
  return () => {
    let id = createId();
    while (issuedShortCodes.has(getShortCode(id)) || isShortCodeTaken(id)) {
      id = createId();
    }
    issuedShortCodes.add(getShortCode(id));
    return id;
  };
}
