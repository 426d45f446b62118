import { createSelector } from '@reduxjs/toolkit';
import {
  selectDeviceById,
  selectMediaServerById,
  selectMediaServers,
} from '../devices/deviceSelectors';
import { getSourceRoot } from './sourceRoot';

const SOURCE_NAMES = { phone: 'This phone', usb: 'USB', cd: 'CD' };

/** Names the source of a Track, a Container or `{sourceType, serverId}`. */
export const selectSourceName = (state, { sourceType, serverId }) =>
  SOURCE_NAMES[sourceType] ??
  selectMediaServerById(state, serverId)?.name ??
  'Network server';

/** Names the equipment that answers for a source: for USB and CD, the device. */
export const selectSourceHostName = (state, source) =>
  selectDeviceById(state, source.serverId)?.name ??
  selectSourceName(state, source);

export function getServerRoot({ id, name }) {
  return getSourceRoot({
    sourceType: 'networkServer',
    serverId: id,
    title: name,
  });
}

/** The root Containers of every online server and of the phone. */
export const selectSearchableRoots = createSelector(
  [selectMediaServers],
  servers => [
    ...servers.filter(({ online }) => online).map(getServerRoot),
    getSourceRoot({ sourceType: 'phone', title: SOURCE_NAMES.phone }),
  ],
);
