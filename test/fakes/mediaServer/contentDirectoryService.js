import { formatDidl } from '../upnp/didl';
import { UpnpFault } from '../upnp/soap';
import { createUpnpService } from '../upnp/upnpService';
import { isContainer, listChildren, visitDescendants } from './contentTree';
import { createPropertySelector, formatObject } from './formatObject';
import { sortByDefaultOrder, sortObjects } from './properties';
import { compileSearchCriteria } from './searchCriteria';
import { parseTagChanges } from './updateObject';

const MAX_CACHED_LIST_COUNT = 64;
const PAGE_INPUTS = [
  'Filter',
  'StartingIndex',
  'RequestedCount',
  'SortCriteria',
];
const PAGE_OUTPUTS = ['Result', 'NumberReturned', 'TotalMatches', 'UpdateID'];

const createQuery = (output, getValue) => ({
  outputs: [output],
  handle: () => ({ [output]: getValue() }),
});

/** Returns the service and `markChanged`, which must follow every change to `tree`. */
export function createContentDirectoryService({ device, tree }) {
  const { options } = device;
  // Sorted results, so that a page costs the same in a list of any length.
  const cachedLists = new Map();
  let systemUpdateId = 1;

  function markChanged() {
    cachedLists.clear();
    systemUpdateId += options.changesSystemUpdateId ? 1 : 0;
    service.notifyChange();
  }

  function getCachedList(keyParts, createList) {
    const key = keyParts.join('\n');
    const list = cachedLists.get(key) ?? createList();
    cachedLists.delete(key);
    cachedLists.set(key, list);
    if (cachedLists.size > MAX_CACHED_LIST_COUNT) {
      cachedLists.delete(cachedLists.keys().next().value);
    }
    return list;
  }

  function getObject(id, faultCode = options.unknownObjectFaultCode) {
    const object = tree.findObject(id);
    if (!object) {
      throw new UpnpFault(faultCode, 'No such object');
    }
    return object;
  }

  function createPage(objects, { Filter, StartingIndex, RequestedCount }) {
    const startIndex = options.ignoresStartingIndex ? 0 : Number(StartingIndex);
    const count = Math.min(
      Number(RequestedCount) || Infinity,
      options.maxPageSize,
    );
    const page = objects.slice(startIndex, startIndex + count);
    const context = {
      options,
      baseUrl: device.baseUrl,
      select: createPropertySelector(options.ignoresFilter ? '*' : Filter),
      getChildCount: container => container.entries.filter(Boolean).length,
    };
    return {
      Result: formatDidl(page.map(object => formatObject(object, context))),
      NumberReturned: page.length,
      TotalMatches: options.getTotalMatches(objects.length),
      UpdateID: systemUpdateId,
    };
  }

  function browse(args) {
    const { ObjectID, BrowseFlag, SortCriteria } = args;
    const object = getObject(ObjectID);
    if (BrowseFlag === 'BrowseMetadata') {
      return { ...createPage([object], args), TotalMatches: 1 };
    }
    if (BrowseFlag !== 'BrowseDirectChildren') {
      throw new UpnpFault(402, 'Invalid Args');
    }
    const children = getCachedList([ObjectID, SortCriteria], () => {
      const objects = isContainer(object.entry)
        ? listChildren(object.entry)
        : [];
      return SortCriteria && !options.ignoresSort
        ? sortObjects(objects, SortCriteria, options)
        : sortByDefaultOrder(objects, object.entry, options);
    });
    return createPage(children, args);
  }

  function findMatches(container, criteria) {
    const predicate = compileSearchCriteria(criteria, options);
    const matches = [];
    const matchedEntries = new Set();
    visitDescendants(container, object => {
      const isDuplicate =
        matchedEntries.has(object.entry) && !options.returnsSearchDuplicates;
      if (!isDuplicate && predicate(object)) {
        matchedEntries.add(object.entry);
        matches.push(object);
      }
    });
    return matches;
  }

  function search(args) {
    const { ContainerID, SearchCriteria, SortCriteria } = args;
    if (!options.supportsSearch) {
      throw new UpnpFault(501, 'Action Failed');
    }
    const { entry } = getObject(ContainerID, 710);
    const key = [ContainerID, SortCriteria, SearchCriteria];
    const matches = getCachedList(key, () => {
      const objects = isContainer(entry)
        ? findMatches(entry, SearchCriteria)
        : [];
      return SortCriteria
        ? sortObjects(objects, SortCriteria, options)
        : objects;
    });
    return createPage(matches, args);
  }

  function updateObject(args) {
    if (options.updateObject !== 'works') {
      throw new UpnpFault(501, 'Action Failed');
    }
    const { entry } = getObject(args.ObjectID);
    if (isContainer(entry) || entry.isRestricted) {
      throw new UpnpFault(711, 'Restricted object');
    }
    tree.retagTrack(entry, parseTagChanges(entry, args));
    markChanged();
  }

  const service = createUpnpService({
    name: 'ContentDirectory',
    version: options.serviceVersion,
    getEventProperties: () => ({ SystemUpdateID: systemUpdateId }),
    actions: {
      Browse: {
        inputs: ['ObjectID', 'BrowseFlag', ...PAGE_INPUTS],
        outputs: PAGE_OUTPUTS,
        handle: browse,
      },
      Search: {
        inputs: ['ContainerID', 'SearchCriteria', ...PAGE_INPUTS],
        outputs: PAGE_OUTPUTS,
        handle: search,
      },
      GetSearchCapabilities: createQuery('SearchCaps', () =>
        options.supportsSearch ? options.searchCapabilities.join(',') : '',
      ),
      GetSortCapabilities: createQuery('SortCaps', () =>
        options.sortCapabilities.join(','),
      ),
      GetSystemUpdateID: createQuery('Id', () => systemUpdateId),
      UpdateObject: options.updateObject !== 'absent' && {
        inputs: ['ObjectID', 'CurrentTagValue', 'NewTagValue'],
        handle: updateObject,
      },
    },
  });
  return { service, markChanged };
}
