export const API_PATH = '/YamahaExtendedControl/v1/';

const RESPONSE_CODES = {
  internalError: 2,
  unsupportedRequest: 3,
  invalidParameter: 4,
  refused: 5,
};

class ApiError extends Error {
  constructor(responseCode) {
    super(`response_code=${responseCode}`);
    this.responseCode = responseCode;
  }
}

function assertCondition(condition, responseCode) {
  if (!condition) {
    throw new ApiError(responseCode);
  }
}

export const assertParameter = condition =>
  assertCondition(condition, RESPONSE_CODES.invalidParameter);

export const assertState = condition =>
  assertCondition(condition, RESPONSE_CODES.refused);

export function parseChoice(text, choices) {
  assertParameter(choices.includes(text));
  return text;
}

export const parseFlag = text =>
  parseChoice(text, ['true', 'false']) === 'true';

export function parseInteger(text, { minimum, maximum }) {
  const value = Number(text);
  assertParameter(/^-?\d+$/.test(text) && value >= minimum && value <= maximum);
  return value;
}

function parseApiRequest({ method, path, body }) {
  const [actionName, query = ''] = path.slice(API_PATH.length).split('?');
  const pairs = query
    .split('&')
    .filter(Boolean)
    .map(pair => pair.split('=').map(decodeURIComponent));
  const args = method === 'POST' ? JSON.parse(body) : Object.fromEntries(pairs);
  return { actionName, args };
}

const createJsonResponse = (responseCode, values) => ({
  status: 200,
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify({ response_code: responseCode, ...values }),
});

/**
 * Serves `endpoints`, handlers by path such as 'main/setVolume'. The path is also
 * the `actionName` for `device.getActions` and `device.overrideAction`.
 */
export function addApiRoute(device, endpoints) {
  async function callEndpoint({ actionName, args, method }) {
    try {
      assertCondition(endpoints[actionName], RESPONSE_CODES.unsupportedRequest);
      return createJsonResponse(0, await endpoints[actionName](args, method));
    } catch (error) {
      if (error instanceof ApiError) {
        return createJsonResponse(error.responseCode);
      }
      throw error;
    }
  }

  device.addRoute(
    API_PATH,
    request =>
      device.runAction(
        request.actionName,
        () => callEndpoint(request),
        (code = RESPONSE_CODES.internalError) => createJsonResponse(code),
      ),
    parseApiRequest,
  );
}
