import { buildTagValueLists } from '../../../src/drivers/upnpAv/tagFragments';
import { parseDidl } from '../../../src/upnp/didl/parseDidl';

/** Returns the lists that apply `tags` to an item with `propertiesXml`. */
function buildLists(propertiesXml, tags) {
  const didl = `<DIDL-Lite><item id="1"><dc:title>Ebb</dc:title>${propertiesXml}</item></DIDL-Lite>`;
  const [track] = parseDidl(didl).objects;
  return buildTagValueLists(didl, track, tags);
}

test.each([
  ['1975-06-14', 1976, '1976-06-14'],
  ['1975-06-14T20:00:00', 1976, '1976-06-14T20:00:00'],
  ['1976-02-29', 1980, '1980-02-29'],
  ['1976-02-29', 1977, '1977-02-28'],
  ['1975-00-00', 1976, '1976-01-01'],
  ['1975', 1976, '1976-01-01'],
])('date %s with year=%d becomes %s', (date, year, expectedDate) => {
  const lists = buildLists(`<dc:date>${date}</dc:date>`, { year });

  expect(lists.NewTagValue).toBe(`<dc:date>${expectedDate}</dc:date>`);
});

test('only the displayed one of several genres is replaced', () => {
  const xml =
    '<upnp:genre/><upnp:genre>Jazz</upnp:genre><upnp:genre>Soul</upnp:genre>';

  expect(buildLists(xml, { genre: 'Folk' })).toEqual({
    CurrentTagValue: '<upnp:genre>Jazz</upnp:genre>',
    NewTagValue: '<upnp:genre>Folk</upnp:genre>',
  });
});

test.each(['', ' role=""', ' role="Performer"'])(
  'only the displayed artist is replaced, and keeps attributes "%s"',
  attributes => {
    const formatArtist = name =>
      `<upnp:artist${attributes}>${name}</upnp:artist>`;
    const xml = formatArtist('Ines') + formatArtist('Teo');

    expect(buildLists(xml, { artist: 'Ada' })).toEqual({
      CurrentTagValue: formatArtist('Ines'),
      NewTagValue: formatArtist('Ada'),
    });
  },
);

test('clearing an artist that is only the album artist changes nothing', () => {
  const xml = '<upnp:artist role="AlbumArtist">Ines</upnp:artist>';

  expect(buildLists(xml, { artist: null })).toBeNull();
});
