const ENTITIES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };
const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export const XML_DECLARATION = '<?xml version="1.0" encoding="utf-8"?>\n';

export const escapeXml = value =>
  String(value).replace(/[&<>"]/g, character => ESCAPES[character]);

export const unescapeXml = text =>
  text.replace(
    /&(?:#x([\da-f]+)|#(\d+)|(\w+));/gi,
    (match, hex, decimal, name) =>
      name
        ? (ENTITIES[name] ?? match)
        : String.fromCodePoint(hex ? parseInt(hex, 16) : Number(decimal)),
  );

/** False if `text`, the content of an element, has markup or a bare ampersand. */
export const isEscaped = text =>
  !/<|&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);)/.test(text);

const isPresent = value => value !== null && value !== undefined;

/** Formats an element around `content`, which is already XML. Null attributes are omitted. */
export function formatParent(name, content, attributes = {}) {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => isPresent(value))
    .map(([key, value]) => ` ${key}="${escapeXml(value)}"`)
    .join('');
  const innerXml = Array.isArray(content) ? content.join('') : content;
  return `<${name}${attributeText}>${innerXml}</${name}>`;
}

/** Formats an element with escaped text, or nothing if `value` is null. */
export const formatElement = (name, value, attributes) =>
  isPresent(value) ? formatParent(name, escapeXml(value), attributes) : '';

export const formatElements = values =>
  Object.entries(values)
    .map(([name, value]) => formatElement(name, value))
    .join('');

/** Returns the raw content of the first element `name`, or null. */
export function readContent(xml, name) {
  const pattern = `<${name}(?:\\s[^>]*?)?(?:/>|>([\\s\\S]*?)</${name}>)`;
  const match = new RegExp(pattern).exec(xml);
  return match && (match[1] ?? '');
}

/** Returns the unescaped text of the first element `name`, or null. */
export function readText(xml, name) {
  const content = readContent(xml, name);
  return content && unescapeXml(content);
}

export function readAttribute(xml, elementName, attributeName) {
  const pattern = `<${elementName}\\b[^>]*?\\s${attributeName}="([^"]*)"`;
  const match = new RegExp(pattern).exec(xml);
  return match && unescapeXml(match[1]);
}

export const createXmlResponse = (xml, status = 200) => ({
  status,
  headers: { 'content-type': 'text/xml; charset="utf-8"' },
  body: XML_DECLARATION + xml,
});
