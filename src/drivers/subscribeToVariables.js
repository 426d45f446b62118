/**
 * Calls `onChange()` when `service` reports one of `variableNames`, or sends an
 * unreadable event. Returns the unsubscribe function.
 */
export function subscribeToVariables(
  upnpClient,
  service,
  variableNames,
  onChange,
) {
  return upnpClient.subscribe(service, variables => {
    const changedNames = Object.keys(variables);
    if (
      changedNames.length === 0 ||
      changedNames.some(name => variableNames.includes(name))
    ) {
      onChange();
    }
  });
}
