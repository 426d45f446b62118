import {
  buildCondition,
  hasCapability,
  joinWithAnd,
  joinWithOr,
} from '../../upnp/searchCriteria';
import { splitQuery } from './queryMatching';
import { groupObjects, NO_RESULTS, removeDuplicates } from './searchResults';

const TITLE = 'dc:title';
const ARTIST = 'upnp:artist';
const ALBUM = 'upnp:album';

// In display order, so that later results never move earlier ones.
const GROUPS = [
  {
    name: 'artists',
    upnpClass: 'object.container.person',
    fields: [TITLE],
    requestedCount: 40,
  },
  {
    name: 'albums',
    upnpClass: 'object.container.album',
    fields: [TITLE, ARTIST],
    requestedCount: 100,
  },
  {
    name: 'tracks',
    upnpClass: 'object.item.audioItem',
    fields: [TITLE, ARTIST, ALBUM],
    requestedCount: 150,
  },
];

const ENTITY_PATTERNS = {
  '&': '%amp;',
  '<': '%lt;',
  '>': '%gt;',
  '"': '%quot;',
};

/**
 * MiniDLNA ignores the case of ASCII letters only. It also stores tags with
 * XML entities, which only its `%` wildcard can match.
 */
function listSpellings(word) {
  const lowercase = word.toLowerCase();
  const capitalized = lowercase[0].toUpperCase() + lowercase.slice(1);
  const cases = /^[ -~]+$/.test(word)
    ? [word]
    : [word, lowercase, capitalized, word.toUpperCase()];
  const escaped = word.replace(
    /[&<>"]/g,
    character => ENTITY_PATTERNS[character],
  );
  return [...new Set([...cases, escaped])];
}

function buildWordConditions(query, fields) {
  return splitQuery(query).map(word =>
    joinWithOr(
      fields.flatMap(field =>
        listSpellings(word).map(spelling =>
          buildCondition(field, 'contains', spelling),
        ),
      ),
    ),
  );
}

/**
 * Searches one server for artists, then albums, then tracks, and passes the
 * results so far to `onResults`. Each word of `query` may match any field.
 *
 * @param {Function} options.sendSearch Takes `{criteria, requestedCount}`.
 * @param {string[]} options.capabilities The server's search capabilities.
 */
export async function searchServer({
  query,
  capabilities,
  sendSearch,
  onResults,
}) {
  async function findObjects({ upnpClass, fields, requestedCount }) {
    const conditions = buildWordConditions(
      query,
      fields.filter(field => hasCapability(capabilities, field)),
    );
    if (upnpClass) {
      conditions.unshift(
        buildCondition('upnp:class', 'derivedfrom', upnpClass),
      );
    }
    const criteria = joinWithAnd(conditions);
    const { objects, returnedCount, totalCount } = await sendSearch({
      criteria,
      requestedCount,
    });
    return {
      ...groupObjects(removeDuplicates(objects)),
      isTruncated: totalCount > returnedCount,
    };
  }

  if (!hasCapability(capabilities, 'upnp:class')) {
    return findObjects({ fields: [TITLE, ARTIST, ALBUM], requestedCount: 200 });
  }
  let results = NO_RESULTS;
  for (const group of GROUPS) {
    const groups = await findObjects(group);
    results = {
      ...results,
      [group.name]: groups[group.name],
      isTruncated: results.isTruncated || groups.isTruncated,
    };
    onResults?.(results);
  }
  return results;
}
