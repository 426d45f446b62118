import { hasCapability } from '../../upnp/searchCriteria';
import { assertNotAborted, createLibraryError } from '../libraryErrors';
import { searchServer } from '../search/searchServer';
import { isSourceRoot } from '../sourceRoot';

const CONNECTION_ERROR_CODES = ['timeout', 'unreachable'];
const NO_SUCH_OBJECT_FAULT = 701;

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

  function getObject(objectId, { signal } = {}) {
    return requestServer(
      description => upnpClient.getObject(description, objectId, { signal }),
      signal,
    );
  }

  /** A rebuilt database drops the object ID or gives it to another container. */
  async function verifyContainer(container) {
    if (isSourceRoot(container)) {
      return;
    }
    const { objectId, title } = container;
    const currentTitle = await getObject(objectId).then(
      object => object?.title ?? title,
      error => {
        if (error.code !== 'fault') {
          throw error;
        }
        return error.faultCode === NO_SUCH_OBJECT_FAULT ? null : title;
      },
    );
    if (currentTitle !== title) {
      throw createLibraryError(
        'notFound',
        `objectId=${objectId} no longer has title=${title}`,
      );
    }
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

  return {
    browse,
    search,
    canSearch,
    canSortBy,
    getObject,
    verifyContainer,
    getUpdateId,
  };
}
