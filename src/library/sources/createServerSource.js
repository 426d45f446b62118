import { hasCapability } from '../../upnp/searchCriteria';
import { assertNotAborted, createLibraryError } from '../libraryErrors';
import { searchServer } from '../search/searchServer';

const CONNECTION_ERROR_CODES = ['timeout', 'unreachable'];

/** The ContentDirectory of the media server `serverId`. */
export function createServerSource({
  serverId,
  deviceRegistry,
  upnpClient,
  serverSearchQueue,
}) {
  async function requestServer(sendRequest, signal) {
    const description = await deviceRegistry.connectServer(serverId);
    assertNotAborted(signal);
    if (!description) {
      throw createLibraryError(
        'unreachable',
        `serverId=${serverId} is offline`,
      );
    }
    try {
      return await sendRequest(description);
    } catch (error) {
      if (CONNECTION_ERROR_CODES.includes(error.code)) {
        deviceRegistry.reportServerFailure(serverId);
      }
      throw error;
    }
  }

  function browse(request) {
    return requestServer(
      description => upnpClient.browse(description, request),
      request.signal,
    );
  }

  async function canSortBy(field) {
    const capabilities = await requestServer(upnpClient.getSortCapabilities);
    return hasCapability(capabilities, field);
  }

  function getUpdateId() {
    return requestServer(upnpClient.getSystemUpdateId);
  }

  function getObject(objectId) {
    return requestServer(description =>
      upnpClient.getObject(description, objectId),
    );
  }

  async function canSearch() {
    const capabilities = await requestServer(upnpClient.getSearchCapabilities);
    return hasCapability(capabilities, 'dc:title');
  }

  async function search({ query, signal, onResults }) {
    return searchServer({
      query,
      capabilities: await requestServer(upnpClient.getSearchCapabilities),
      onResults,
      sendSearch: request =>
        serverSearchQueue.run(
          serverId,
          () =>
            requestServer(description =>
              upnpClient.search(description, request),
            ),
          { signal },
        ),
    });
  }

  return { browse, search, canSearch, canSortBy, getObject, getUpdateId };
}
