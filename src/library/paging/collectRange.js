import { ignoreFault } from '../../upnp/errors';

/**
 * Consecutive children of a container, or results of a search.
 *
 * @typedef {object} Range
 * @property {number} startingIndex
 * @property {Array<?object>} slots One per child. A child that is neither a
 *   track nor a container is null, so that indexes match the source's.
 * @property {?number} totalCount The source's claim; null when it is unusable.
 * @property {boolean} isLast No child follows this range.
 * @property {Array<{key: string, totalCount: ?number, updateId: ?string}>} responses
 */

/**
 * @typedef {(request: {startingIndex: number, requestedCount: number}) =>
 *   Promise<{objects: object[], returnedCount: number, totalCount: ?number}>} FetchPage
 */

function getPlausibleTotal(page, { startingIndex, requestedCount }) {
  const { totalCount, returnedCount } = page;
  // Some servers report the size of the response as the total.
  const mayBeResponseSize =
    totalCount === requestedCount && returnedCount === requestedCount;
  return mayBeResponseSize || totalCount < startingIndex + returnedCount
    ? null
    : totalCount;
}

/** `key` detects a server that ignores `StartingIndex`. */
function summarizeResponse({ objects, totalCount, updateId = null }) {
  const key = objects.map(object => object.id).join('\n');
  return { key, totalCount, updateId };
}

/**
 * Reads `count` children from `startingIndex`. A source that caps its responses
 * is asked again; an empty or repeated response is the end.
 *
 * @param {FetchPage} fetchPage
 * @param {Range[]} [options.earlierRanges] Ranges that start before this one.
 * @returns {Promise<Range>}
 */
export async function collectRange(
  fetchPage,
  { startingIndex, count, earlierRanges = [] },
) {
  const earlierResponses = earlierRanges.flatMap(range => range.responses);
  const slots = [];
  const responses = [];
  let totalCount = null;
  let isLast = false;

  while (slots.length < count && !isLast) {
    const knownResponses = [...earlierResponses, ...responses];
    const request = {
      startingIndex: startingIndex + slots.length,
      requestedCount: count - slots.length,
    };
    // Some servers answer an index past the end with a fault.
    const mayBePastEnd = knownResponses.some(
      response => response.totalCount === request.startingIndex,
    );
    const pendingPage = fetchPage(request);
    const page = await (mayBePastEnd ? ignoreFault(pendingPage) : pendingPage);
    const response = page?.returnedCount > 0 && summarizeResponse(page);
    if (
      !response ||
      knownResponses.some(({ key }) => key !== '' && key === response.key)
    ) {
      isLast = true;
      break;
    }
    responses.push(response);
    const slotCount = Math.min(page.returnedCount, request.requestedCount);
    for (let index = 0; index < slotCount; index += 1) {
      slots.push(page.objects[index] ?? null);
    }
    totalCount = getPlausibleTotal(page, request);
    isLast = totalCount === startingIndex + slots.length;
  }
  return { startingIndex, slots, totalCount, isLast, responses };
}
