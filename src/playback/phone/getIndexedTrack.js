/**
 * Resolves to the current form of the phone track `track`. Rejects with code
 * 'notFound' if its file is gone.
 */
export async function getIndexedTrack(phoneLibrary, { objectId }) {
  const track = await phoneLibrary.getTrack(objectId);
  if (!track) {
    const message = `The phone has no file with objectId=${objectId}`;
    throw Object.assign(new Error(message), { code: 'notFound' });
  }
  return track;
}
