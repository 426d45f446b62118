import { parseDeviceAddress } from '../../src/devices/discovery/parseDeviceAddress';

test.each([
  '',
  '127.0.0',
  '127.0.0.256',
  '127.0.0.1:65536',
  '239.255.255.250',
  'file:///description.xml',
  'ftp://127.0.0.1/description.xml',
])('rejects %j', text => {
  expect(parseDeviceAddress(text)).toBeNull();
});

test('uses a typed port for every candidate URL', () => {
  const { urls } = parseDeviceAddress('127.0.0.5:9000');
  expect(new Set(urls.map(url => new URL(url).host))).toEqual(
    new Set(['127.0.0.5:9000']),
  );
});

test('reads leading zeros as decimal', () => {
  expect(parseDeviceAddress('127.000.000.010').host).toBe('127.0.0.10');
});

test('adds the scheme to a link without one', () => {
  expect(parseDeviceAddress('127.0.0.5:8200/rootDesc.xml').urls).toEqual([
    'http://127.0.0.5:8200/rootDesc.xml',
  ]);
});
