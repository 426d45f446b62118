import { findChild } from '../xml/elements';
import { assertNoEntityDeclarations, parseXml } from '../xml/parseXml';
import { convertObject } from './convertObject';
import { escapePropertyValues, removeRedundantMarkup } from './rewriteMarkup';

const OBJECT_START_PATTERN = /<(?:\w+:)?(?:item|container)[\s>]/g;

// Larger than any requested page; bounds the work that a garbage response causes.
export const MAX_REPAIRED_OBJECT_COUNT = 1000;

function isObjectElement(element) {
  return element.name === 'item' || element.name === 'container';
}

function parseOrNull(xml) {
  try {
    return parseXml(xml);
  } catch {
    return null;
  }
}

function hasUnclosedProperty(element) {
  return element?.children.some(child => child.children.length > 0) ?? false;
}

/** Returns one element per object in `xml`; null for an unreadable object. */
function parseObjectElements(xml) {
  const startIndexes = Array.from(
    xml.matchAll(OBJECT_START_PATTERN),
    match => match.index,
  );
  const root = findChild(parseOrNull(xml), 'DIDL-Lite');
  const elements = root?.children.filter(isObjectElement) ?? [];
  if (
    elements.length === startIndexes.length &&
    !hasUnclosedProperty(elements[elements.length - 1])
  ) {
    return elements;
  }
  if (startIndexes.length > MAX_REPAIRED_OBJECT_COUNT) {
    return elements;
  }
  // A malformed object swallows those after it, so parse each one separately.
  return startIndexes.map((startIndex, index) => {
    const objectXml = xml.slice(startIndex, startIndexes[index + 1]);
    return parseOrNull(escapePropertyValues(objectXml))?.children[0] ?? null;
  });
}

/**
 * Parses a DIDL-Lite document. `entryCount` also counts what `objects` leaves
 * out: unreadable entries, and items that are not audio.
 *
 * @param {{serverId?: string, baseUrl?: string, containerTitlePath?: string[]}} context
 * @returns {{objects: (Track|Container)[], entryCount: number, unreadableCount: number}}
 */
export function parseDidl(xml, context = {}) {
  assertNoEntityDeclarations(xml);
  const elements = parseObjectElements(removeRedundantMarkup(xml));
  return {
    objects: elements
      .map(element => element && convertObject(element, context))
      .filter(Boolean),
    entryCount: elements.length,
    unreadableCount: elements.filter(element => !element).length,
  };
}

/** Returns the Track in a renderer's metadata, or null if it has no readable one. */
export function parseTrackMetadata(metadata, baseUrl) {
  const [element] = parseObjectElements(metadata ?? '');
  const track = element?.name === 'item' && convertObject(element, { baseUrl });
  return track?.title ? track : null;
}
