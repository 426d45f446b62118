import { createContainer, createTrack } from '../../../src/lib/mediaObjects';

const SOURCE = { sourceType: 'networkServer', serverId: 'uuid:memory' };

export const DIRECTORY = createContainer({
  ...SOURCE,
  objectId: 'directory',
  title: 'Directory',
});

export function buildTrack(index, fields) {
  return createTrack({
    ...SOURCE,
    objectId: String(index),
    title: `Track ${index}`,
    ...fields,
  });
}

/**
 * A Source with one container of `count` tracks, built on demand. Its options
 * may be changed later; `requests` records each browse request.
 */
export function createMemorySource(options) {
  const source = {
    getTitle: index => `Track ${index}`,
    getTotalCount: () => source.count,
    maxPageSize: Infinity,
    ignoresStartingIndex: false,
    error: null,
    requests: [],
    ...options,

    async browse(request) {
      source.requests.push(request);
      if (source.error) {
        throw source.error;
      }
      const start = source.ignoresStartingIndex ? 0 : request.startingIndex;
      const length = Math.min(
        request.requestedCount,
        source.maxPageSize,
        source.count - start,
      );
      const objects = Array.from({ length }, (_, offset) =>
        buildTrack(start + offset, { title: source.getTitle(start + offset) }),
      );
      return {
        objects,
        returnedCount: objects.length,
        totalCount: source.getTotalCount(objects.length),
      };
    },
  };
  return source;
}
