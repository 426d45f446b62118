import {
  createXmlResponse,
  formatElements,
  formatParent,
  isEscaped,
  readAttribute,
  readContent,
  unescapeXml,
} from './xml';

/** An action handler throws this to answer with a SOAP fault. */
export class UpnpFault extends Error {
  constructor(faultCode, description = 'Action Failed') {
    super(description);
    this.faultCode = faultCode;
  }
}

const formatEnvelope = content =>
  formatParent('s:Envelope', formatParent('s:Body', content), {
    'xmlns:s': 'http://schemas.xmlsoap.org/soap/envelope/',
    's:encodingStyle': 'http://schemas.xmlsoap.org/soap/encoding/',
  });

/** Returns `{actionName, args, isWellFormed}` for a SOAP control request. */
export function parseSoapRequest({ headers, body }) {
  const [, serviceType, actionName] =
    /^"(.+)#(\w+)"$/.exec(headers.soapaction ?? '') ?? [];
  const [, prefix] = new RegExp(`<(\\w+):${actionName}\\b`).exec(body) ?? [];
  const elementName = `${prefix}:${actionName}`;
  const content = readContent(body, elementName);
  const elements = [
    ...(content ?? '').matchAll(/<(\w+)\s*(?:\/>|>([\s\S]*?)<\/\1>)/g),
  ].map(([, name, text = '']) => [name, text]);
  return {
    serviceType,
    actionName,
    args: Object.fromEntries(
      elements.map(([name, text]) => [name, unescapeXml(text)]),
    ),
    isWellFormed:
      content !== null &&
      readAttribute(body, elementName, `xmlns:${prefix}`) === serviceType &&
      elements.every(([, text]) => isEscaped(text)),
  };
}

export const createSoapResponse = (serviceType, actionName, values) =>
  createXmlResponse(
    formatEnvelope(
      formatParent(`u:${actionName}Response`, formatElements(values), {
        'xmlns:u': serviceType,
      }),
    ),
  );

export function createFaultResponse({ faultCode, message }) {
  const upnpError = formatParent(
    'UPnPError',
    formatElements({ errorCode: faultCode, errorDescription: message }),
    { xmlns: 'urn:schemas-upnp-org:control-1-0' },
  );
  const fault = formatParent('s:Fault', [
    formatElements({ faultcode: 's:Client', faultstring: 'UPnPError' }),
    formatParent('detail', upnpError),
  ]);
  return createXmlResponse(formatEnvelope(fault), 500);
}
