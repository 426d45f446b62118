import { findChild, findChildren, getAttribute } from '../xml/elements';
import { parseXml } from '../xml/parseXml';

const EVENT_END_TAG = '</Event>';

function findFirstEvent(lastChange) {
  // Some devices do not escape the document; others append stale bytes to it.
  const endIndex = lastChange.text.indexOf(EVENT_END_TAG);
  const xml =
    endIndex === -1 ? lastChange.text : lastChange.text.slice(0, endIndex);
  return findChild(lastChange, 'Event') ?? findChild(parseXml(xml), 'Event');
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
