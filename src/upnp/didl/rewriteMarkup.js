// An item without a class is read as a track.
const TRACK_CLASS_PATTERN =
  /<upnp:class>object\.item\.audioItem\.musicTrack<\/upnp:class>/g;
// A creator that one of the next few properties repeats as the artist.
const REPEATED_CREATOR_PATTERN =
  /<dc:creator>([^<]*)<\/dc:creator>(?=(?:<[\w:]+>[^<]*<\/[\w:]+>){0,4}<upnp:artist>\1<)/g;
// Elements are matched by local name, so a declaration has no effect.
const ART_NAMESPACE_PATTERN = /(<upnp:albumArtURI[^<>]*?) xmlns:dlna="[^"<]*"/g;
// A value ends at the next property tag, so unclosed tags are not rescanned.
const PROPERTY_PATTERN =
  /(<((?:dc|upnp):\w+)(?:\s[^<>]*[^/<>])?>)((?:(?!<(?:dc|upnp):)[^]){0,1000}?)(<\/\2>)/g;

/**
 * Removes markup that cannot change the parsed objects. The XML parser's cost
 * is per tag, and this removes about a fifth of the tags in a list of tracks.
 */
export function removeRedundantMarkup(xml) {
  return xml
    .replace(TRACK_CLASS_PATTERN, '')
    .replace(REPEATED_CREATOR_PATTERN, '')
    .replace(ART_NAMESPACE_PATTERN, '$1');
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
