import fc from 'fast-check';
import { UpnpError } from '../../src/upnp/errors';
import { invokeAction, parseActionResponse } from '../../src/upnp/soap';
import { buildSoapResponse, createStubHttp } from './support/createStubHttp';

const SERVICE = {
  serviceType: 'urn:schemas-upnp-org:service:AVTransport:3',
  controlUrl: 'http://127.0.0.1/control',
};
const FAULT =
  '<s:Envelope><s:Body><s:Fault><detail><UPnPError><errorCode>701</errorCode></UPnPError></detail></s:Fault></s:Body></s:Envelope>';

async function captureRequest(args) {
  const http = createStubHttp(() => buildSoapResponse('Play', ''));
  await invokeAction(http, SERVICE, 'Play', args);
  return http.request.mock.lastCall[0];
}

test('sends the advertised service version', async () => {
  expect((await captureRequest()).headers.SOAPACTION).toBe(
    '"urn:schemas-upnp-org:service:AVTransport:3#Play"',
  );
});

test('sends arguments in order and escaped', async () => {
  const { body } = await captureRequest({ B: '<a&b>', A: true, C: null });
  expect(body).toContain('<B>&lt;a&amp;b&gt;</B><A>1</A><C></C>');
});

test('limits a request to 5 seconds and 16 MiB', async () => {
  expect(await captureRequest()).toMatchObject({
    timeoutMs: 5000,
    maxResponseBytes: 16777216,
  });
});

test.each([
  ['a fault', { status: 500, text: FAULT }, { code: 'fault', faultCode: 701 }],
  [
    'a fault with status 200',
    { text: FAULT },
    { code: 'fault', faultCode: 701 },
  ],
  [
    'an error page',
    { status: 404, text: '<html>' },
    { code: 'httpStatus', status: 404 },
  ],
  ['a body that is not SOAP', { text: 'OK' }, { code: 'invalidResponse' }],
])('rejects on %s', async (_, response, expectedError) => {
  await expect(
    invokeAction(
      createStubHttp(() => response),
      SERVICE,
      'Play',
    ),
  ).rejects.toMatchObject(expectedError);
});

test("keeps the HTTP adapter's error code", async () => {
  const http = createStubHttp(() =>
    Promise.reject(Object.assign(new Error('timed out'), { code: 'timeout' })),
  );
  await expect(invokeAction(http, SERVICE, 'Play')).rejects.toMatchObject({
    code: 'timeout',
  });
});

test.each([
  ['escaped', '<Result>&lt;a&gt;&amp;amp;</Result>'],
  ['in CDATA', '<Result><![CDATA[<a>&amp;]]></Result>'],
  ['with attributes', '<Result dt="string">&lt;a&gt;&amp;amp;</Result>'],
])('reads a Result that is %s', (_, content) => {
  expect(
    parseActionResponse('Browse', buildSoapResponse('Browse', content)).Result,
  ).toBe('<a>&amp;');
});

test('a damaged response gives outputs or a UpnpError', () => {
  const xml = buildSoapResponse(
    'Browse',
    '<Result>&lt;a/&gt;</Result><TotalMatches>1</TotalMatches>',
  );
  fc.assert(
    fc.property(
      fc.nat(xml.length),
      fc.nat(20),
      fc.string(),
      (index, deleteCount, insertion) => {
        try {
          const outputs = parseActionResponse(
            'Browse',
            xml.slice(0, index) + insertion + xml.slice(index + deleteCount),
          );
          return Object.values(outputs).every(
            value => typeof value === 'string',
          );
        } catch (error) {
          return error instanceof UpnpError;
        }
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
