import { isAggregateContainer } from '../containerKinds';
import { assertNotAborted } from '../libraryErrors';
import { MAX_CONTAINER_OBJECT_COUNT } from '../libraryLimits';
import { PAGE_SIZE } from '../paging/createPageStore';
import { getRangeObjects, readRange } from '../paging/readRange';
import { createFirstVisitFilter, MAX_TRAVERSAL_DEPTH } from './traversalRules';

/** Removes and returns a random element at or after `minIndex`. */
function takeRandomElement(elements, minIndex, random) {
  const index = minIndex + Math.floor(random() * (elements.length - minIndex));
  const element = elements[index];
  elements[index] = elements[elements.length - 1];
  elements.pop();
  return element;
}

/**
 * Passes the tracks below `rootContainer` to `onTracks(tracks)`, one randomly
 * chosen page at a time, until it returns false. A caller that stops early
 * therefore holds a sample of the whole container, not its beginning.
 */
export async function traverseRandomly(
  { librarySources, pageStore },
  rootContainer,
  { signal, onTracks, random = Math.random },
) {
  const source = librarySources.getSource(rootContainer);
  const isFirstVisit = createFirstVisitFilter([rootContainer.id]);
  // An entry without `pageIndex` is a container whose size is not known yet.
  const pendingEntries = [{ container: rootContainer, depth: 0 }];
  const aggregateEntries = [];
  let hasFoundTracks = false;

  function addChildContainers(objects, depth) {
    for (const object of objects) {
      if (object.kind === 'container' && isFirstVisit(object)) {
        const entries = isAggregateContainer(object)
          ? aggregateEntries
          : pendingEntries;
        entries.push({ container: object, depth: depth + 1 });
      }
    }
  }

  /** Returns the objects of a one-page container; otherwise schedules its pages. */
  async function openContainer({ container, depth }) {
    const firstPage = await pageStore.loadPage(container, 0, { signal });
    if (firstPage.isLast) {
      return getRangeObjects(firstPage);
    }
    const objectCount = Math.min(
      firstPage.totalCount ?? 1,
      MAX_CONTAINER_OBJECT_COUNT,
    );
    for (let pageIndex = 0; pageIndex * PAGE_SIZE < objectCount; pageIndex++) {
      pendingEntries.push({ container, depth, pageIndex, firstPage });
    }
    return [];
  }

  async function readPage(entry) {
    const { container, pageIndex, firstPage } = entry;
    const page =
      pageIndex === 0
        ? firstPage
        : await readRange(source, container, {
            startingIndex: pageIndex * PAGE_SIZE,
            count: PAGE_SIZE,
            earlierRanges: [firstPage],
            signal,
          });
    const isBelowLimit =
      (pageIndex + 1) * PAGE_SIZE < MAX_CONTAINER_OBJECT_COUNT;
    if (firstPage.totalCount === null && !page.isLast && isBelowLimit) {
      pendingEntries.push({ ...entry, pageIndex: pageIndex + 1 });
    }
    return getRangeObjects(page);
  }

  let newestEntryIndex = 0;
  while (pendingEntries.length + aggregateEntries.length > 0) {
    assertNotAborted(signal);
    if (pendingEntries.length === 0) {
      pendingEntries.push(...aggregateEntries.splice(0));
    }
    // Descending into the newest entries finds the first track in one request per level.
    const shouldDescend =
      !hasFoundTracks && newestEntryIndex < pendingEntries.length;
    const entry = takeRandomElement(
      pendingEntries,
      shouldDescend ? newestEntryIndex : 0,
      random,
    );
    newestEntryIndex = pendingEntries.length;
    const objects = await (entry.pageIndex === undefined
      ? openContainer(entry)
      : readPage(entry));
    if (entry.depth < MAX_TRAVERSAL_DEPTH) {
      addChildContainers(objects, entry.depth);
    }
    const tracks = objects.filter(
      object => object.kind === 'track' && isFirstVisit(object),
    );
    if (tracks.length > 0) {
      hasFoundTracks = true;
      if (onTracks(tracks) === false) {
        return;
      }
    }
  }
}
