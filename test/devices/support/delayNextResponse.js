/** `device` computes its next response to `actionName` at once and sends it late. */
export function delayNextResponse(device, actionName, delayMs) {
  let isNext = true;
  device.setOptions({
    transformResponse(response, request) {
      if (request.actionName !== actionName || !isNext) {
        return response;
      }
      isNext = false;
      return new Promise(resolve => setTimeout(resolve, delayMs, response));
    },
  });
}
