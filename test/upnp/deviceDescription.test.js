import { createUpnpClient } from '../../src/upnp/createUpnpClient';
import { parseDeviceDescriptions } from '../../src/upnp/deviceDescription';
import { createStubHttp } from './support/createStubHttp';

const DESCRIPTION_URL = 'http://127.0.0.1:8080/upnp/device.xml';

function parseDevice({
  controlUrl = '/control',
  urlBase = '',
  version = 1,
  udn = 'uuid:1',
}) {
  const xml = `<root><URLBase>${urlBase}</URLBase><device><UDN>${udn}</UDN><serviceList><service>
    <serviceType>urn:schemas-upnp-org:service:AVTransport:${version}</serviceType>
    <controlURL>${controlUrl}</controlURL></service></serviceList></device></root>`;
  return parseDeviceDescriptions(xml, DESCRIPTION_URL)[0];
}

test.each([
  ['control', '', 'http://127.0.0.1:8080/upnp/control'],
  [' /control\n', '', 'http://127.0.0.1:8080/control'],
  ['/control', 'http://127.0.0.1:9000/', 'http://127.0.0.1:9000/control'],
  ['/control', 'http://127.0.0.2:9000/', 'http://127.0.0.1:9000/control'],
])(
  'resolves controlURL=%p against URLBase=%p',
  (controlUrl, urlBase, expectedUrl) => {
    expect(
      parseDevice({ controlUrl, urlBase }).services.AVTransport.controlUrl,
    ).toBe(expectedUrl);
  },
);

test.each([
  'http://127.0.0.2/control',
  '//127.0.0.2/control',
  'http://127.0.0.1@127.0.0.2/',
  'ftp://127.0.0.1/control',
])('omits a service at %s', controlUrl => {
  expect(parseDevice({ controlUrl }).services).toEqual({});
});

test('omits a service whose type could inject a header', () => {
  expect(parseDevice({ version: '1"\nX-Injected: 1' }).services).toEqual({});
});

test('recognizes any service version', () => {
  expect(parseDevice({ version: 3 }).role).toBe('renderer');
});

test("prefers a standard service to a vendor's service of the same name", () => {
  const services = ['vendor-com', 'av-openhome-org'].map(
    domain => `<service><serviceType>urn:${domain}:service:Playlist:1</serviceType>
      <controlURL>/${domain}</controlURL></service>`,
  );
  const xml = `<root><device><UDN>uuid:1</UDN>
    <serviceList>${services.join('')}</serviceList></device></root>`;
  expect(parseDeviceDescriptions(xml, DESCRIPTION_URL)[0].role).toBe(
    'renderer',
  );
});

test('lowercases the UDN prefix', () => {
  expect(parseDevice({ udn: 'UUID:Ab' }).udn).toBe('uuid:Ab');
});

test('rejects a document without a device', () => {
  expect(() =>
    parseDeviceDescriptions('<html></html>', DESCRIPTION_URL),
  ).toThrow('describes no device');
});

test('refuses a description URL that is not HTTP', async () => {
  const upnpClient = createUpnpClient({ http: createStubHttp(() => '') });
  await expect(
    upnpClient.getDescriptions('file:///device.xml'),
  ).rejects.toMatchObject({ code: 'invalidUrl' });
});
