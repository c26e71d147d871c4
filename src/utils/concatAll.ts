/** Like `lists.flat()`, but it copies in bulk, which is many times faster for long lists. */
export function concatAll<T>(lists: readonly (readonly T[])[]): T[] {
  const empty: T[] = [];
  return empty.concat(...lists);
}
