import { UpnpFault } from '../upnp/soap';
import { CLASSES, getCanonicalId, isContainer } from './contentTree';

function getReferenceId({ id, entry }) {
  const canonicalId = isContainer(entry) ? id : getCanonicalId(entry);
  return canonicalId === id ? null : canonicalId;
}

/** Readers of the properties that Search and SortCriteria can name. */
export const PROPERTY_READERS = {
  '@id': ({ id }) => id,
  '@parentID': ({ parent }) => parent?.id ?? '-1',
  '@refID': getReferenceId,
  'dc:title': ({ entry }) => entry.title,
  'dc:creator': ({ entry }) => entry.artist,
  'dc:date': ({ entry }) => entry.year && `${entry.year}-01-01`,
  'upnp:class': ({ entry }) => entry.upnpClass ?? CLASSES.track,
  'upnp:artist': ({ entry }) => entry.artist,
  'upnp:album': ({ entry }) => entry.album,
  'upnp:genre': ({ entry }) => entry.genre,
  // As in MiniDLNA, this key sorts by disc first.
  'upnp:originalTrackNumber': ({ entry }) =>
    (entry.discNumber ?? 0) * 1000 + entry.trackNumber,
};

/** Folds only A to Z, as SQLite does: `BJÖRK` does not equal `Björk`. */
export const foldAsciiCase = text =>
  text.replace(/[A-Z]+/g, letters => letters.toLowerCase());

const convertToSortKey = value =>
  typeof value === 'number' ? value : foldAsciiCase(value ?? '');

function sortByFields(objects, fields) {
  const rows = objects.map(object => ({
    object,
    keys: fields.map(({ readValue }) => convertToSortKey(readValue(object))),
  }));
  rows.sort((left, right) => {
    const index = left.keys.findIndex((key, i) => key !== right.keys[i]);
    if (index === -1) {
      return 0;
    }
    const order = left.keys[index] < right.keys[index] ? -1 : 1;
    return order * fields[index].direction;
  });
  return rows.map(row => row.object);
}

/** Sorts by `sortCriteria`, such as `+dc:title,-dc:date`. */
export function sortObjects(objects, sortCriteria, options) {
  const fields = sortCriteria.split(',').map(term => {
    const name = term.trim().replace(/^[+-]/, '');
    if (!options.sortCapabilities.includes(name)) {
      throw new UpnpFault(709, 'Unsupported or invalid sort criteria');
    }
    const direction = term.trim().startsWith('-') ? -1 : 1;
    return { readValue: PROPERTY_READERS[name], direction };
  });
  return sortByFields(objects, fields);
}

/** Containers come first; albums are in track order and directories in title order. */
export function sortByDefaultOrder(objects, container, options) {
  if (!container.parent || !options.sortsByDefault) {
    return objects;
  }
  const tracks = objects.filter(({ entry }) => !isContainer(entry));
  const isOneAlbum = tracks.every(
    ({ entry }) => entry.album === tracks[0].entry.album,
  );
  const readTrackOrder = options.omitsDiscNumbers
    ? ({ entry }) => entry.trackNumber ?? 0
    : PROPERTY_READERS['upnp:originalTrackNumber'];
  const readers = [
    ({ entry }) => Number(!isContainer(entry)),
    object =>
      isOneAlbum && !isContainer(object.entry)
        ? readTrackOrder(object)
        : object.entry.title,
  ];
  return sortByFields(
    objects,
    readers.map(readValue => ({ readValue, direction: 1 })),
  );
}
