/** Starts `preview` on `deviceName` and plays an album of the demo server. */
export async function playDemoAlbum(
  preview,
  { deviceName = 'Living room', albumName = 'Slow Water Atlas' } = {},
) {
  await preview.startWithDevice(deviceName);
  await preview.tap(/^Network server/, /^Attic server/);
  await preview.page.getByRole('searchbox').last().fill(albumName);
  // Albums precede tracks, whose titles can start with the same words.
  await preview.getText(/^Search$/).waitFor();
  await preview.page
    .getByRole('button', { name: new RegExp(`^${albumName}`) })
    .first()
    .click();
  await preview.tap('Play all');
  await preview.page.waitForFunction(
    () => window.preview.store.getState().playback.status === 'playing',
  );
}
