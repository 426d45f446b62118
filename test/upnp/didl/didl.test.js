import fc from 'fast-check';
import { buildTrackMetadata } from '../../../src/upnp/didl/buildDidl';
import {
  MAX_REPAIRED_OBJECT_COUNT,
  parseDidl,
  parseTrackMetadata,
} from '../../../src/upnp/didl/parseDidl';
import { createTestTrack } from '../../drivers/support/createTestTrack';

const buildItem = content => `<item id="1">${content}</item>`;
const buildTitledItem = title =>
  buildItem(`<dc:title>${title}</dc:title><res>http://127.0.0.1/1</res>`);
const parseItems = (...items) =>
  parseDidl(`<DIDL-Lite>${items.join('')}</DIDL-Lite>`, {
    baseUrl: 'http://127.0.0.1/',
  });
const parseItem = content => parseItems(buildItem(content)).objects[0];
const listTitles = ({ objects }) => objects.map(object => object.title);

describe('people', () => {
  test('reads roles', () => {
    const track = parseItem(
      '<upnp:artist role="Composer">Bach</upnp:artist><upnp:artist role="AlbumArtist">Various</upnp:artist><upnp:artist>Gould</upnp:artist>',
    );
    expect(track).toMatchObject({
      artist: 'Gould',
      albumArtist: 'Various',
      composer: 'Bach',
    });
  });

  test('reads a differing creator as the track artist', () => {
    const track = parseItem(
      '<dc:creator>Gould</dc:creator><upnp:artist>Various</upnp:artist>',
    );
    expect(track).toMatchObject({ artist: 'Gould', albumArtist: 'Various' });
  });

  test("keeps a creator that equals the next item's artist", () => {
    const { objects } = parseItems(
      buildItem('<dc:creator>Gould</dc:creator>'),
      buildItem('<upnp:artist>Gould</upnp:artist>'),
    );
    expect(objects[0].artist).toBe('Gould');
  });
});

describe('resources and art', () => {
  test('describes the original when a transcode comes first', () => {
    const track = parseItem(
      '<res protocolInfo="http-get:*:audio/mpeg:DLNA.ORG_CI=1">http://127.0.0.1/1.mp3</res>' +
        '<res protocolInfo="http-get:*:audio/flac:*" bitsPerSample="24">http://127.0.0.1/1.flac</res>',
    );
    expect(track).toMatchObject({
      uri: 'http://127.0.0.1/1.flac',
      format: 'FLAC',
      bitDepth: 24,
    });
  });

  test('selects the smallest and the largest image', () => {
    const track = parseItem(
      '<upnp:albumArtURI dlna:profileID="JPEG_SM">/medium</upnp:albumArtURI>' +
        '<upnp:albumArtURI xmlns:dlna="urn:x" dlna:profileID="JPEG_TN">/small</upnp:albumArtURI>' +
        '<res protocolInfo="http-get:*:image/jpeg:DLNA.ORG_PN=JPEG_LRG">/large</res>',
    );
    expect(track).toMatchObject({
      thumbnailUrl: 'http://127.0.0.1/small',
      artUrl: 'http://127.0.0.1/large',
    });
  });

  test('drops art that is not HTTP', () => {
    expect(
      parseItem('<upnp:albumArtURI>file:///cover.jpg</upnp:albumArtURI>')
        .artUrl,
    ).toBeNull();
  });
});

describe('pages', () => {
  test('counts a picture without listing it', () => {
    const page = parseItems(
      buildItem('<upnp:class>object.item.imageItem.photo</upnp:class>'),
      buildTitledItem('Song'),
    );
    expect([listTitles(page), page.entryCount]).toEqual([['Song'], 2]);
  });

  test.each([
    ['first', ['R&B <Live>', 'Other']],
    ['last', ['Other', 'R&B <Live>']],
  ])('recovers an unescaped title in the %s item', (_, titles) => {
    expect(listTitles(parseItems(...titles.map(buildTitledItem)))).toEqual(
      titles,
    );
  });

  test.each([
    [MAX_REPAIRED_OBJECT_COUNT, MAX_REPAIRED_OBJECT_COUNT],
    [MAX_REPAIRED_OBJECT_COUNT + 1, 0],
  ])('of %i malformed items, repairs %i', (itemCount, expectedCount) => {
    const page = parseItems(buildTitledItem('<Live>').repeat(itemCount));
    expect(page.objects).toHaveLength(expectedCount);
  });

  test('a corrupted item never hides the others', () => {
    const fragments = fc.constantFrom(
      '<',
      '>',
      '"',
      '&',
      '<a',
      '</',
      '<!--',
      '<![CDATA[',
      '</item>',
      '<?',
      'x',
      '<__proto__>',
    );
    fc.assert(
      fc.property(fc.string({ unit: fragments }), corruption => {
        const page = parseItems(
          buildTitledItem('Before'),
          buildItem(corruption),
          buildTitledItem('After'),
        );
        expect(listTitles(page)).toEqual(
          expect.arrayContaining(['Before', 'After']),
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('metadata', () => {
  test('text survives building and parsing', () => {
    const texts = fc
      .oneof(fc.string(), fc.string({ unit: 'grapheme' }))
      .map(text => `[${text}]`);
    fc.assert(
      fc.property(
        fc.record({
          title: texts,
          artist: texts,
          album: texts,
          composer: texts,
          objectId: texts,
        }),
        fields => {
          const track = createTestTrack(fields);
          expect(
            parseTrackMetadata(buildTrackMetadata(track, track)),
          ).toMatchObject(fields);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('always has protocolInfo', () => {
    const track = createTestTrack({ protocolInfo: null });
    expect(buildTrackMetadata(track, track)).toContain(
      'protocolInfo="http-get:*:*:*"',
    );
  });

  test.each(['', 'NOT_IMPLEMENTED', '<DIDL-Lite><item id="', undefined])(
    '%p gives no track',
    metadata => {
      expect(parseTrackMetadata(metadata)).toBeNull();
    },
  );
});

test('repairs an item after megabytes of unclosed properties', () => {
  const page = parseItems(
    buildItem('<dc:a>'.repeat(1000000)),
    buildTitledItem('Ebb'),
  );
  expect(listTitles(page)).toEqual(['Ebb']);
});
