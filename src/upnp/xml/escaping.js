/* eslint-disable no-control-regex -- XML forbids these characters. */
const ILLEGAL_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;
/* eslint-enable no-control-regex */
const MAX_CODE_POINT = 0x10ffff;
const ENTITIES_BY_CHARACTER = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\r': '&#13;',
};

export function removeIllegalCharacters(text) {
  return text.replace(ILLEGAL_CHARACTERS, '');
}

/** Escapes `text` for element content or a double-quoted attribute. */
export function escapeXml(text) {
  return removeIllegalCharacters(text).replace(
    /[&<>"\r]/g,
    character => ENTITIES_BY_CHARACTER[character],
  );
}

function decodeReference(reference, decimalDigits, hexDigits) {
  if (reference === '&amp;') {
    return '&';
  }
  const codePoint = hexDigits ? parseInt(hexDigits, 16) : Number(decimalDigits);
  return codePoint > MAX_CODE_POINT
    ? reference
    : removeIllegalCharacters(String.fromCodePoint(codePoint));
}

/** Decodes one level of entities. A bare `&` stays as literal text. */
export function unescapeXml(text) {
  if (!text.includes('&')) {
    return text;
  }
  // A Browse result holds thousands of entities, and Hermes replaces a string
  // many times faster than a regular expression. Whatever can produce `&` is
  // decoded last and in one pass, so that no output is decoded twice.
  const partlyDecoded = text
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&quot;', '"')
    .replaceAll('&apos;', "'");
  return partlyDecoded.includes('&#')
    ? partlyDecoded.replace(
        /&(?:amp|#(\d+)|#x([\da-fA-F]+));/g,
        decodeReference,
      )
    : partlyDecoded.replaceAll('&amp;', '&');
}
