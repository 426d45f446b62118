/** Base class. Higher layers branch on `code` and need not import the classes. */
export class UpnpError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'UpnpError';
    this.code = code;
  }
}

/** No usable HTTP response. `code` is the HTTP adapter's, such as 'timeout'. */
export class UpnpTransportError extends UpnpError {
  constructor(cause) {
    super(cause.code ?? 'unreachable', cause.message, {
      cause,
    });
  }
}

/** A SOAP fault. `faultCode` is the UPnP error code, or null if it has none. */
export class UpnpFaultError extends UpnpError {
  constructor(actionName, faultCode, faultDescription) {
    super(
      'fault',
      `${actionName} returned faultCode=${faultCode} (${faultDescription})`,
    );
    this.faultCode = faultCode;
  }
}

export class UpnpHttpStatusError extends UpnpError {
  constructor(requestName, status) {
    super('httpStatus', `${requestName} returned HTTP status=${status}`);
    this.status = status;
  }
}

/** A response that is malformed or breaks a limit. */
export class UpnpInvalidResponseError extends UpnpError {
  constructor(message, options) {
    super('invalidResponse', message, options);
  }
}

/** A valid request that the device cannot carry out in its current state. */
export class UpnpRefusedError extends UpnpError {
  constructor(message) {
    super('refused', message);
  }
}

/** Returns whether repeating the request would produce the same `error`. */
export function isPermanentFailure(error) {
  return error.code === 'httpStatus'
    ? error.status < 500
    : ['invalidResponse', 'responseTooLarge', 'redirected'].includes(
        error.code,
      );
}

/**
 * Resolves to null if the device answers `request` with a fault, an HTTP error
 * or a malformed response. Still rejects if it does not answer.
 */
export function ignoreRejection(request) {
  return ignoreErrorCodes(request, ['fault', 'httpStatus', 'invalidResponse']);
}

/** Resolves to null if `request` is rejected with a SOAP fault. */
export function ignoreFault(request) {
  return ignoreErrorCodes(request, ['fault']);
}

async function ignoreErrorCodes(request, codes) {
  try {
    return await request;
  } catch (error) {
    if (!codes.includes(error.code)) {
      throw error;
    }
    return null;
  }
}
