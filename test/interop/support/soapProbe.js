// A minimal control point that shares no code with the app, so that a test can
// check what a program really does.
import { once } from 'events';
import http from 'http';
import { text } from 'stream/consumers';
import { formatElements, formatParent, readText } from '../../fakes/upnp/xml';

const REQUEST_TIMEOUT_MS = 5000;

export async function requestText(url, { method, headers, body } = {}) {
  const options = {
    method,
    headers,
    agent: false,
    timeout: REQUEST_TIMEOUT_MS,
  };
  const request = http.request(String(url), options).end(body);
  request.on('timeout', () => request.destroy(new Error(`${url} timed out`)));
  const [response] = await once(request, 'response');
  const responseText = await text(response);
  if (response.statusCode !== 200) {
    throw new Error(`${url} returned ${response.statusCode}: ${responseText}`);
  }
  return responseText;
}

/** Invokes an action and returns `readOutput(name)`. */
export async function invokeAction(
  descriptionUrl,
  serviceName,
  actionName,
  args,
) {
  const service = (await requestText(descriptionUrl))
    .split('<service>')
    .find(xml => readText(xml, 'serviceType')?.includes(`:${serviceName}:`));
  const serviceType = readText(service, 'serviceType');
  const action = formatParent(`u:${actionName}`, formatElements(args), {
    'xmlns:u': serviceType,
  });
  const controlUrl = new URL(readText(service, 'controlURL'), descriptionUrl);
  const response = await requestText(controlUrl, {
    method: 'POST',
    headers: {
      'content-type': 'text/xml; charset="utf-8"',
      soapaction: `"${serviceType}#${actionName}"`,
    },
    body: formatParent('s:Envelope', formatParent('s:Body', action), {
      'xmlns:s': 'http://schemas.xmlsoap.org/soap/envelope/',
      's:encodingStyle': 'http://schemas.xmlsoap.org/soap/encoding/',
    }),
  });
  return name => readText(response, name);
}

function browseChildren(descriptionUrl, objectId, requestedCount) {
  return invokeAction(descriptionUrl, 'ContentDirectory', 'Browse', {
    ObjectID: objectId,
    BrowseFlag: 'BrowseDirectChildren',
    Filter: '*',
    StartingIndex: 0,
    RequestedCount: requestedCount,
    SortCriteria: '',
  });
}

/** Returns the ID of the container at `titlePath`, such as `['Music', 'Album']`. */
export async function findObjectId(descriptionUrl, titlePath) {
  let objectId = '0';
  for (const title of titlePath) {
    const readOutput = await browseChildren(descriptionUrl, objectId, 0);
    const container = readOutput('Result')
      .split('<container')
      .find(xml => readText(xml, 'dc:title') === title);
    if (!container) {
      throw new Error(`objectId=${objectId} has no container title=${title}`);
    }
    [, objectId] = /\sid="([^"]*)"/.exec(container);
  }
  return objectId;
}

export async function countChildren(descriptionUrl, titlePath) {
  const objectId = await findObjectId(descriptionUrl, titlePath);
  const readOutput = await browseChildren(descriptionUrl, objectId, 1);
  return Number(readOutput('TotalMatches'));
}
