import { ROOT_OBJECT_ID } from '../lib/mediaObjects';
import { cacheByService } from './cacheByService';
import { parseDidl } from './didl/parseDidl';
import { ignoreRejection, UpnpInvalidResponseError } from './errors';
import { MAX_XML_DEPTH } from './limits';
import { hasCapability } from './searchCriteria';
import { parseCommaSeparatedList, parseInteger, parseText } from './values';

/**
 * @typedef {object} Page
 * @property {(Track|Container)[]} objects Without pictures, videos and
 *   unreadable entries, so it can be shorter than `returnedCount`.
 * @property {number} returnedCount The next page starts this many entries on.
 * @property {?number} totalCount Null when the server does not know.
 * @property {?string} updateId
 */

const DEFAULT_REQUESTED_COUNT = 200;
const UNSUPPORTED_SORT_FAULT = 709;
// Exactly what Track and Container hold: parse time is proportional to size.
const FILTER = [
  '@childCount',
  'dc:creator',
  'dc:date',
  'upnp:album',
  'upnp:albumArtURI',
  'upnp:albumArtURI@dlna:profileID',
  'upnp:artist',
  'upnp:artist@role',
  'upnp:author',
  'upnp:author@role',
  'upnp:genre',
  'upnp:originalDiscNumber',
  'upnp:originalTrackNumber',
  'res',
  'res@bitsPerSample',
  'res@duration',
  'res@sampleFrequency',
  'res@size',
].join(',');

/** Converts the output arguments of Browse or Search to a Page. */
export function parsePage(outputs, { startingIndex = 0, ...context }) {
  if (outputs.Result === undefined) {
    throw new UpnpInvalidResponseError('Response has no Result argument');
  }
  const { objects, entryCount, unreadableCount } = parseDidl(
    outputs.Result,
    context,
  );
  if (entryCount === 0 && parseInteger(outputs.NumberReturned) > 0) {
    throw new UpnpInvalidResponseError(
      `Result has no objects, but NumberReturned=${outputs.NumberReturned}`,
    );
  }
  const totalCount = parseInteger(outputs.TotalMatches);
  // Otherwise the container would look empty.
  if (
    startingIndex === 0 &&
    unreadableCount > 0 &&
    unreadableCount === Math.max(entryCount, totalCount)
  ) {
    throw new UpnpInvalidResponseError(
      `Every object in Result is malformed or nested deeper than MAX_XML_DEPTH=${MAX_XML_DEPTH}`,
    );
  }
  const isTotalTooSmall =
    entryCount > 0 && totalCount < startingIndex + entryCount;
  return {
    objects,
    returnedCount: entryCount,
    totalCount: isTotalTooSmall ? null : totalCount,
    updateId: parseText(outputs.UpdateID),
  };
}

/** The ContentDirectory part of UpnpClient. */
export function createContentDirectoryClient(invokeAction) {
  function createCapabilityReader(actionName, outputName) {
    const readCapabilities = cacheByService(async service => {
      const outputs = await invokeAction(service, actionName);
      return parseCommaSeparatedList(outputs[outputName]);
    });
    return async description =>
      (await ignoreRejection(
        readCapabilities(description.services.ContentDirectory),
      )) ?? [];
  }

  const getSearchCapabilities = createCapabilityReader(
    'GetSearchCapabilities',
    'SearchCaps',
  );
  const getSortCapabilities = createCapabilityReader(
    'GetSortCapabilities',
    'SortCaps',
  );

  async function removeUnsupportedSortKeys(description, sortCriteria) {
    const capabilities = await getSortCapabilities(description);
    return parseCommaSeparatedList(sortCriteria)
      .filter(key => hasCapability(capabilities, key.replace(/^[+-]/, '')))
      .join(',');
  }

  async function requestPage(description, actionName, leadingArgs, options) {
    const {
      startingIndex = 0,
      requestedCount = DEFAULT_REQUESTED_COUNT,
      containerTitlePath,
      signal,
    } = options;
    const sortCriteria = options.sortCriteria
      ? await removeUnsupportedSortKeys(description, options.sortCriteria)
      : '';
    try {
      const outputs = await invokeAction(
        description.services.ContentDirectory,
        actionName,
        {
          ...leadingArgs,
          Filter: FILTER,
          StartingIndex: startingIndex,
          RequestedCount: requestedCount,
          SortCriteria: sortCriteria,
        },
        { signal },
      );
      return parsePage(outputs, {
        serverId: description.udn,
        baseUrl: description.descriptionUrl,
        containerTitlePath,
        startingIndex,
      });
    } catch (error) {
      if (!sortCriteria || error.faultCode !== UNSUPPORTED_SORT_FAULT) {
        throw error;
      }
      return requestPage(description, actionName, leadingArgs, {
        ...options,
        sortCriteria: '',
      });
    }
  }

  function browse(description, { objectId, ...options }) {
    const args = { ObjectID: objectId, BrowseFlag: 'BrowseDirectChildren' };
    return requestPage(description, 'Browse', args, options);
  }

  function search(
    description,
    { containerId = ROOT_OBJECT_ID, criteria, ...options },
  ) {
    const args = { ContainerID: containerId, SearchCriteria: criteria };
    return requestPage(description, 'Search', args, options);
  }

  /** Resolves to the object, or null. Most servers fault on an unknown ID. */
  async function getObject(description, objectId, options) {
    const args = { ObjectID: objectId, BrowseFlag: 'BrowseMetadata' };
    const page = await requestPage(description, 'Browse', args, {
      ...options,
      requestedCount: 0,
    });
    return page.objects[0] ?? null;
  }

  async function getSystemUpdateId(description, options) {
    const service = description.services.ContentDirectory;
    const outputs = await invokeAction(
      service,
      'GetSystemUpdateID',
      {},
      options,
    );
    return parseText(outputs.Id);
  }

  return {
    browse,
    search,
    getObject,
    getSearchCapabilities,
    getSortCapabilities,
    getSystemUpdateId,
  };
}
