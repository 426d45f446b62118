import { getListingSortCriteria } from '../containerKinds';
import { getChildTitlePath } from '../sourceRoot';

/**
 * Consecutive children of a container.
 *
 * @typedef {object} Range
 * @property {number} startingIndex
 * @property {Array<?object>} slots One per child. A child that is neither a
 *   track nor a container is null, so that indexes match the source's.
 * @property {?number} totalCount The source's claim; null when it is unusable.
 * @property {boolean} isLast No child follows this range.
 */

function getPlausibleTotal(response, { startingIndex, requestedCount }) {
  const { totalCount, returnedCount } = response;
  // Some servers report the size of the response as the total.
  const mayBeResponseSize =
    totalCount === requestedCount && returnedCount === requestedCount;
  return mayBeResponseSize || totalCount < startingIndex + returnedCount
    ? null
    : totalCount;
}

/** Identifies a response, to detect a server that ignores `StartingIndex`. */
function getResponseKey(objects) {
  return objects.map(object => object.id).join('\n');
}

/**
 * Reads `count` children of `container` from `startingIndex`. A source that
 * caps its responses is asked again; an empty or repeated response ends the
 * container.
 *
 * @param {string[]} [options.earlierResponseKeys] `responseKeys` of ranges
 *   that start before this one.
 * @returns {Promise<Range & {responseKeys: string[]}>}
 */
export async function readRange(
  source,
  container,
  { startingIndex, count, sortCriteria, earlierResponseKeys = [], signal },
) {
  const slots = [];
  const responseKeys = [];
  let totalCount = null;
  let isLast = false;

  while (slots.length < count && !isLast) {
    const request = {
      objectId: container.objectId,
      startingIndex: startingIndex + slots.length,
      requestedCount: count - slots.length,
      containerTitlePath: getChildTitlePath(container),
      sortCriteria: sortCriteria ?? getListingSortCriteria(container),
      signal,
    };
    const response = await source.browse(request);
    const { objects, returnedCount } = response;
    const responseKey = getResponseKey(objects);
    const isRepeated =
      objects.length > 0 &&
      [...earlierResponseKeys, ...responseKeys].includes(responseKey);
    if (returnedCount === 0 || isRepeated) {
      isLast = true;
      break;
    }
    responseKeys.push(responseKey);
    const slotCount = Math.min(returnedCount, request.requestedCount);
    for (let index = 0; index < slotCount; index += 1) {
      slots.push(objects[index] ?? null);
    }
    totalCount = getPlausibleTotal(response, request);
    isLast = totalCount === startingIndex + slots.length;
  }
  return { startingIndex, slots, totalCount, isLast, responseKeys };
}

export function getRangeEnd(range) {
  return range.startingIndex + range.slots.length;
}

export function getRangeObjects(range) {
  return range.slots.filter(Boolean);
}

export function getRangeTracks(range) {
  return range.slots.filter(slot => slot?.kind === 'track');
}

/** Reads the `count` children that follow `range`. */
export function readNextRange(source, container, range, options) {
  return readRange(source, container, {
    ...options,
    startingIndex: getRangeEnd(range),
    earlierResponseKeys: range.responseKeys,
  });
}
