import {
  UpnpFaultError,
  UpnpHttpStatusError,
  UpnpInvalidResponseError,
} from './errors';
import { sendRequest } from './sendRequest';
import { parseInteger } from './values';
import { findChild, findDescendant, getChildText } from './xml/elements';
import { escapeXml, unescapeXml } from './xml/escaping';
import { parseXml } from './xml/parseXml';

const RESULT_START_TAG = '<Result>';
const RESULT_END_TAG = '</Result>';

function formatArgument([name, value]) {
  const text = String(
    typeof value === 'boolean' ? Number(value) : (value ?? ''),
  );
  return `<${name}>${escapeXml(text)}</${name}>`;
}

function buildActionRequest(serviceType, actionName, args) {
  return (
    '<?xml version="1.0" encoding="utf-8"?>' +
    '<s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/" s:encodingStyle="http://schemas.xmlsoap.org/soap/encoding/">' +
    `<s:Body><u:${actionName} xmlns:u="${escapeXml(serviceType)}">` +
    Object.entries(args).map(formatArgument).join('') +
    `</u:${actionName}></s:Body></s:Envelope>`
  );
}

/**
 * Cuts the text of `Result` out of `xml`. It is nearly all of a Browse
 * response, and the parser would copy it one character at a time.
 */
function splitResult(xml) {
  const tagIndex = xml.indexOf(RESULT_START_TAG);
  const startIndex = tagIndex + RESULT_START_TAG.length;
  const endIndex = xml.indexOf('<', startIndex);
  if (tagIndex === -1 || !xml.startsWith(RESULT_END_TAG, endIndex)) {
    return { envelope: xml, result: null };
  }
  return {
    envelope: xml.slice(0, startIndex) + xml.slice(endIndex),
    result: unescapeXml(xml.slice(startIndex, endIndex)),
  };
}

function createFaultError(actionName, fault) {
  const detail = findDescendant(fault, 'UPnPError');
  return new UpnpFaultError(
    actionName,
    parseInteger(getChildText(detail, 'errorCode')),
    getChildText(detail, 'errorDescription') ??
      getChildText(fault, 'faultstring'),
  );
}

/** Returns the output arguments in a SOAP response, as strings by name. */
export function parseActionResponse(actionName, xml) {
  const { envelope, result } = splitResult(xml);
  const body = findChild(findChild(parseXml(envelope), 'Envelope'), 'Body');
  const fault = findChild(body, 'Fault');
  if (fault) {
    throw createFaultError(actionName, fault);
  }
  const response = findChild(body, `${actionName}Response`);
  if (!response) {
    throw new UpnpInvalidResponseError(
      `Response has no ${actionName}Response element`,
    );
  }
  const outputs = Object.fromEntries(
    response.children.map(child => [child.name, child.text]),
  );
  return result === null ? outputs : { ...outputs, Result: result };
}

/** Invokes `actionName`. The keys of `args` must be in their declared order. */
export async function invokeAction(
  http,
  service,
  actionName,
  args = {},
  { signal } = {},
) {
  const { status, text } = await sendRequest(http, {
    url: service.controlUrl,
    method: 'POST',
    headers: {
      'Content-Type': 'text/xml; charset="utf-8"',
      SOAPACTION: `"${service.serviceType}#${actionName}"`,
    },
    body: buildActionRequest(service.serviceType, actionName, args),
    signal,
  });
  if (status !== 200 && !text.includes('Fault>')) {
    throw new UpnpHttpStatusError(
      `${actionName} on ${service.controlUrl}`,
      status,
    );
  }
  return parseActionResponse(actionName, text);
}
