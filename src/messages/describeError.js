/** Returns the user's sentence for an error from a request to `deviceName`. */
export function describeError(error, deviceName) {
  switch (error.code) {
    case 'timeout':
    case 'unreachable':
      return `${deviceName} isn’t answering. Check that it’s switched on.`;
    case 'refused':
      return `${deviceName} can’t do that right now.`;
    case 'fault':
    case 'httpStatus':
      return `${deviceName} reported an error. Try again.`;
    case 'responseTooLarge':
      return `${deviceName} sent more than Faceplate can read at once.`;
    case 'invalidResponse':
    case 'redirected':
      return `${deviceName} sent an answer that Faceplate can’t read.`;
    default:
      return `Something went wrong with ${deviceName}. Try again.`;
  }
}
