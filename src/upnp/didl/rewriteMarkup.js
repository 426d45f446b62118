// A creator that one of the next few properties repeats as the artist.
const REPEATED_CREATOR_PATTERN =
  /<dc:creator>([^<]*)<\/dc:creator>(?=(?:<[\w:]+>[^<]*<\/[\w:]+>){0,4}<upnp:artist>\1<)/g;
// A value ends at the next property tag, so unclosed tags are not rescanned.
const PROPERTY_PATTERN =
  /(<((?:dc|upnp):\w+)(?:\s[^<>]*[^/<>])?>)((?:(?!<(?:dc|upnp):)[^]){0,1000}?)(<\/\2>)/g;

/**
 * Removes markup that cannot change the parsed objects, since the XML parser's
 * cost is per tag and per attribute. An item is a restricted track by default,
 * and elements are matched by local name, so a namespace has no effect.
 */
export function removeRedundantMarkup(xml) {
  return xml
    .replaceAll('<upnp:class>object.item.audioItem.musicTrack</upnp:class>', '')
    .replaceAll(' restricted="1"><', '><')
    .replaceAll(' xmlns:dlna="urn:schemas-dlna-org:metadata-1-0/">', '>')
    .replace(REPEATED_CREATOR_PATTERN, '');
}

/** Escapes `<` in property values, for devices that decode metadata once too often. */
export function escapePropertyValues(xml) {
  return xml.replace(
    PROPERTY_PATTERN,
    (property, startTag, name, value, endTag) =>
      value.includes('<![CDATA[')
        ? property
        : startTag + value.replace(/</g, '&lt;') + endTag,
  );
}
