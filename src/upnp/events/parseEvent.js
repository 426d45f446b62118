import { findChild, findChildren, getAttribute } from '../xml/elements';
import { parseXml } from '../xml/parseXml';

const EVENT_END_TAG = '</Event>';

function findFirstEvent(lastChange) {
  // Some devices append stale bytes to the document, and some truncate it.
  const [firstEvent] = lastChange.text.split(EVENT_END_TAG, 1);
  const completeElements = firstEvent.slice(0, firstEvent.lastIndexOf('>') + 1);
  // Others do not escape it, so it is already parsed.
  return (
    findChild(lastChange, 'Event') ??
    findChild(parseXml(completeElements), 'Event')
  );
}

function listLastChangeEntries(lastChange) {
  const instance = findChild(findFirstEvent(lastChange), 'InstanceID');
  return (instance?.children ?? [])
    .filter(
      variable => (getAttribute(variable, 'channel') ?? 'Master') === 'Master',
    )
    .map(variable => [variable.name, getAttribute(variable, 'val')]);
}

/**
 * Returns the state variables in a NOTIFY body as strings by name, with
 * LastChange expanded. The result is empty if the body is unreadable.
 */
export function parseEvent(xml) {
  try {
    const propertySet = findChild(parseXml(xml), 'propertyset');
    return Object.fromEntries(
      findChildren(propertySet, 'property')
        .flatMap(property => property.children)
        .flatMap(variable =>
          variable.name === 'LastChange'
            ? listLastChangeEntries(variable)
            : [[variable.name, variable.text]],
        ),
    );
  } catch {
    return {};
  }
}
