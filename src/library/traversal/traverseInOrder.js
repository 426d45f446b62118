import { isAggregateContainer } from '../containerKinds';
import { assertNotAborted } from '../libraryErrors';
import { forEachRange } from '../paging/forEachRange';
import { getRangeObjects } from '../paging/readRange';
import { createFirstVisitFilter, MAX_TRAVERSAL_DEPTH } from './traversalRules';

/**
 * Passes every track below `rootContainer` to `onTracks(tracks)` in play
 * order, until it returns false. Aggregate containers come after their
 * siblings, so an artist plays album by album.
 */
export async function traverseInOrder(
  { librarySources, pageStore },
  rootContainer,
  { signal, onTracks },
) {
  const source = librarySources.getSource(rootContainer);
  const isFirstVisit = createFirstVisitFilter([rootContainer.id]);
  let isStopped = false;

  function emitTracks(tracks) {
    const newTracks = tracks.filter(isFirstVisit);
    if (!isStopped && newTracks.length > 0) {
      isStopped = onTracks(newTracks) === false;
    }
  }

  async function visitChildren(containers, depth) {
    for (const container of containers) {
      if (
        !isStopped &&
        depth < MAX_TRAVERSAL_DEPTH &&
        isFirstVisit(container)
      ) {
        await visitContainer(container, depth + 1);
      }
    }
  }

  async function visitContainer(container, depth) {
    assertNotAborted(signal);
    const aggregates = [];
    await forEachRange(source, container, {
      firstRange: await pageStore.loadPage(container, 0, { signal }),
      signal,
      async onRange(range) {
        const tracks = [];
        for (const object of getRangeObjects(range)) {
          if (object.kind === 'track') {
            tracks.push(object);
          } else if (isAggregateContainer(object)) {
            aggregates.push(object);
          } else {
            emitTracks(tracks.splice(0));
            await visitChildren([object], depth);
          }
        }
        emitTracks(tracks);
        return !isStopped;
      },
    });
    await visitChildren(aggregates, depth);
  }

  await visitContainer(rootContainer, 0);
}
