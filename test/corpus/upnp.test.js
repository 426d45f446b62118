import { parsePositionInfo } from '../../src/drivers/upnpAv/transportStatus';
import { parseDeviceDescriptions } from '../../src/upnp/deviceDescription';
import { parseDidl } from '../../src/upnp/didl/parseDidl';
import { parseEvent } from '../../src/upnp/events/parseEvent';
import { parseServiceDescription } from '../../src/upnp/serviceDescription';
import { parseActionResponse } from '../../src/upnp/soap';
import { parseSearchResponse } from '../../src/upnp/ssdp';
import { listCaptures, readCapture } from './support/captures';

// Only used to resolve URLs; these tests send no request.
const HOST = '127.0.2.10';
const BASE_URL = `http://${HOST}:8080/description.xml`;
const ACTION_NAMES_BY_ELEMENT = {
  Result: 'Browse',
  TrackMetaData: 'GetPositionInfo',
};
const expected = JSON.parse(readCapture('upnp/expected.json'));

function summarizeDevice({ udn, friendlyName, deviceType, role, services }) {
  return {
    udn,
    friendlyName,
    deviceType,
    role,
    hasAvTransport: 'AVTransport' in services && role === 'renderer',
  };
}

function readOutputs(relativePath, actionName) {
  return parseActionResponse(actionName, readCapture(relativePath));
}

function readPositionInfo(name) {
  return parsePositionInfo(
    readOutputs(`upnp/didl/${name}`, 'GetPositionInfo'),
    BASE_URL,
  );
}

describe('device descriptions', () => {
  test.each(listCaptures('upnp/descriptions'))(
    '%s gives the expected devices',
    name => {
      const descriptions = parseDeviceDescriptions(
        readCapture(`upnp/descriptions/${name}`),
        BASE_URL,
      );
      const [rootDevice, ...embeddedDevices] =
        descriptions.map(summarizeDevice);
      const { wellFormedXml, ...expectedValues } = expected.descriptions[name];
      expect({
        ...rootDevice,
        embeddedDevices,
        containsRenderer: descriptions.some(({ role }) => role === 'renderer'),
        containsServer: descriptions.some(({ role }) => role === 'server'),
      }).toEqual(expectedValues);
    },
  );
});

describe('DIDL-Lite', () => {
  test.each(listCaptures('upnp/didl'))(
    '%s gives the expected objects',
    name => {
      const { soapElement, objectCount, firstTitle } = expected.didl[name];
      const relativePath = `upnp/didl/${name}`;
      const didl = soapElement
        ? readOutputs(relativePath, ACTION_NAMES_BY_ELEMENT[soapElement])[
            soapElement
          ]
        : readCapture(relativePath);
      const { objects } = parseDidl(didl, { baseUrl: BASE_URL });
      expect([objects.length, objects[0].title]).toEqual([
        objectCount,
        firstTitle,
      ]);
    },
  );

  test('resolves the first of several relative art URIs', () => {
    const { Result } = readOutputs(
      'upnp/didl/sonos_playlists_browse_response.xml',
      'Browse',
    );
    const [playlist] = parseDidl(Result, { baseUrl: BASE_URL }).objects;
    expect(playlist.artUrl).toMatch(
      /^http:\/\/127\.0\.2\.10:8080\/getaa\?s=1&u=.*35N1AduT/,
    );
  });

  test('gives no URI to a track whose resource is not HTTP', () => {
    const [track] = parseDidl(readCapture('upnp/didl/sonos_track.xml')).objects;
    expect(track).toMatchObject({ uri: null, format: 'MP3' });
  });
});

describe('position responses', () => {
  test('reads a fractional duration', () => {
    expect(readPositionInfo('minimserver_position_info.xml')).toMatchObject({
      positionSec: 5,
      durationSec: 109.44,
      track: {
        artist: 'Eluveitie',
        year: 2008,
        format: 'FLAC',
        sampleRateHz: 44100,
      },
    });
  });

  test('prefers TrackDuration to a duration in milliseconds', () => {
    expect(readPositionInfo('wiim_usb_position_info.xml')).toMatchObject({
      durationSec: 34,
      track: { durationSec: null },
    });
  });

  test('reads the format from vendor elements', () => {
    const { track } = readPositionInfo('wiim_dlna_position_info.xml');
    expect(track).toMatchObject({ sampleRateHz: 192000, bitDepth: 24 });
  });
});

describe('SSDP responses', () => {
  test.each(listCaptures('upnp/ssdp'))(
    '%s gives a location and a UDN',
    name => {
      expect(
        parseSearchResponse(readCapture(`upnp/ssdp/${name}`), HOST),
      ).toEqual({
        address: HOST,
        location: expect.stringMatching(
          /^http:\/\/127\.0\.2\.10:\d+\/\w+\.xml$/,
        ),
        udn: expect.stringMatching(/^uuid:[\da-f-]{36}$/),
      });
    },
  );
});

describe('service descriptions', () => {
  test.each(listCaptures('upnp/scpd'))('%s gives one name per action', name => {
    const xml = readCapture(`upnp/scpd/${name}`);
    const actionCount = xml.match(/<action>/g).length;
    expect(parseServiceDescription(xml).actionNames).toEqual(
      Array(actionCount).fill(expect.stringMatching(/^\w+$/)),
    );
  });

  test('reads the volume range', () => {
    const xml = readCapture('upnp/scpd/panasonic_rendering_control.xml');
    expect(parseServiceDescription(xml).ranges.Volume).toEqual({
      min: 0,
      max: 100,
      step: 1,
    });
  });
});

describe('events', () => {
  const expectedVariables = {
    'denon_avr_4306.xml': { TransportState: 'PLAYING', CurrentTrack: '1' },
    'marantz_m_cr603.xml': {
      TransportState: 'STOPPED',
      CurrentTrackURI: expect.stringMatching(/0&id=36894$/),
    },
    'orange_liveradio.xml': { TransportState: 'STOPPED' },
    'philips_np2900.xml': { TransportState: 'PLAYING' },
    'sonos_av_transport.xml': {
      TransportState: 'PLAYING',
      CurrentTrackDuration: '0:05:18',
    },
    'sonos_rendering_control.xml': { Volume: '12' },
  };

  test.each(listCaptures('upnp/events'))(
    '%s gives the expected variables',
    name => {
      expect(parseEvent(readCapture(`upnp/events/${name}`))).toMatchObject(
        expectedVariables[name],
      );
    },
  );
});

describe('SOAP responses', () => {
  test('reads a fault', () => {
    expect(() =>
      readOutputs('makers/upnp-av/action_GetVolumeError.xml', 'GetVolume'),
    ).toThrow(expect.objectContaining({ code: 'fault', faultCode: 402 }));
  });
});
