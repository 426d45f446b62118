import { XMLParser } from 'fast-xml-parser';
import { UpnpInvalidResponseError } from '../errors';
import { MAX_XML_DEPTH } from '../limits';
import { escapeXml, removeIllegalCharacters, unescapeXml } from './escaping';

/**
 * @typedef {object} XmlElement
 * @property {string} name Local name: devices use undeclared prefixes.
 * @property {?Object<string, string>} rawAttributes Read with `getAttribute`.
 * @property {XmlElement[]} children
 * @property {string} text The element's own text, decoded and not trimmed.
 */

const TEXT_KEY = '#text';
const ATTRIBUTES_KEY = ':@';

const CDATA_PATTERN = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/g;
// With `{12,}`, megabytes of text overflow the backtracking stack.
const LONG_TEXT_PATTERN = />([^<>]{12}[^<>]*)<\//g;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignoreDeclaration: true,
  ignorePiTags: true,
  jPath: false,
  // The title "007" is not the number 7.
  parseTagValue: false,
  processEntities: false,
  trimValues: false,
  // Null keeps a value as it is and skips the parser's conversion of it.
  tagValueProcessor: () => null,
  attributeValueProcessor: () => null,
  maxNestedTags: MAX_XML_DEPTH,
});

/**
 * Leaves all text escaped, and wraps long text in CDATA: the parser copies text
 * one character at a time, but skips to the end of a CDATA section.
 */
function prepareText(xml) {
  return removeIllegalCharacters(xml)
    .replace(CDATA_PATTERN, (section, text) => escapeXml(text))
    .replace(LONG_TEXT_PATTERN, '><![CDATA[$1]]></');
}

function convertNodes(name, rawAttributes, nodes, depth) {
  if (depth > MAX_XML_DEPTH) {
    throw new Error(`nesting exceeds MAX_XML_DEPTH=${MAX_XML_DEPTH}`);
  }
  const children = [];
  let text = '';
  for (let index = 0; index < nodes.length; index += 1) {
    const node = nodes[index];
    if (node[TEXT_KEY] !== undefined) {
      text += unescapeXml(node[TEXT_KEY]);
    } else {
      const tagName = Object.keys(node)[0];
      const localName = tagName.slice(tagName.indexOf(':') + 1);
      children.push(
        convertNodes(localName, node[ATTRIBUTES_KEY], node[tagName], depth + 1),
      );
    }
  }
  return { name, rawAttributes, children, text };
}

export function assertNoEntityDeclarations(xml) {
  if (xml.includes('!DOCTYPE') && xml.includes('<!ENTITY')) {
    throw new UpnpInvalidResponseError('XML has a DOCTYPE with entities');
  }
}

/**
 * Parses `xml` without validating it, since devices send malformed documents.
 *
 * @returns {XmlElement} The document, whose children are the top-level elements.
 * @throws {UpnpInvalidResponseError}
 */
export function parseXml(xml) {
  assertNoEntityDeclarations(xml);
  try {
    const nodes = parser.parse(prepareText(xml));
    return convertNodes('', undefined, nodes, 0);
  } catch (error) {
    throw new UpnpInvalidResponseError(`Invalid XML: ${error.message}`, {
      cause: error,
    });
  }
}
