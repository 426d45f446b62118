import { unescapeXml } from './escaping';

export function findChild(element, name) {
  return element?.children.find(child => child.name === name) ?? null;
}

export function findChildren(element, name) {
  return element?.children.filter(child => child.name === name) ?? [];
}

/** Returns the first element called `name` below `element`, in document order. */
export function findDescendant(element, name) {
  for (const child of element.children) {
    const match = child.name === name ? child : findDescendant(child, name);
    if (match) {
      return match;
    }
  }
  return null;
}

/** Returns the trimmed text of the child `name`; null if absent or empty. */
export function getChildText(element, name) {
  return findChild(element, name)?.text.trim() || null;
}

export function getAttribute(element, name) {
  const rawValue = element.rawAttributes?.[name];
  return rawValue === undefined ? null : unescapeXml(rawValue);
}
