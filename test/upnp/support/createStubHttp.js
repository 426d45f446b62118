import { Buffer } from 'buffer';

/**
 * An HTTP client that opens no socket. `respond(request)` returns the body
 * text, or `{status, headers, text}`.
 */
export function createStubHttp(respond) {
  return {
    request: jest.fn(async request => {
      const result = await respond(request);
      const {
        status = 200,
        headers = {},
        text = '',
      } = typeof result === 'string' ? { text: result } : result;
      return { status, headers, body: Buffer.from(text) };
    }),
  };
}

export function buildSoapResponse(actionName, content) {
  return `<s:Envelope><s:Body><u:${actionName}Response>${content}</u:${actionName}Response></s:Body></s:Envelope>`;
}

export function getActionName(request) {
  return /#(\w+)"$/.exec(request.headers.SOAPACTION)?.[1];
}
