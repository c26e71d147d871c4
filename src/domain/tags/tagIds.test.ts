import { createTagIdGenerator } from './tagIds';

function createIdSource(...ids: string[]): () => string {
  return () => ids.shift() ?? 'exhausted';
}

describe('createTagIdGenerator', () => {
  it('skips an id whose short code is taken', () => {
    const createId = createTagIdGenerator(createIdSource('aaaaaaaa-1', 'bbbbbbbb-1'), id =>
      id.startsWith('aaaaaaaa'),
    );

    expect(createId()).toBe('bbbbbbbb-1');
  });

  it('does not repeat a short code within a batch', () => {
    const createId = createTagIdGenerator(
      createIdSource('aaaaaaaa-1', 'aaaaaaaa-2', 'bbbbbbbb-1'),
      () => false,
    );

    expect([createId(), createId()]).toEqual(['aaaaaaaa-1', 'bbbbbbbb-1']);
  });
});
