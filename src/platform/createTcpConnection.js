function createClosedError(remoteAddress) {
  const message = `TCP connection to remoteAddress=${remoteAddress} is closed`;
  return Object.assign(new Error(message), { code: 'connectionClosed' });
}

/**
 * Wraps an accepted socket. It keeps one write in flight and ends only after
 * the last one, because on Android `end` discards pending writes and their
 * callbacks never run after a close.
 *
 * @returns {import('./platformTypes').TcpConnection}
 */
export function createTcpConnection(socket) {
  const { remoteAddress } = socket;
  const pendingWrites = [];
  const closeListeners = [];
  let isEnding = false;
  let isClosed = false;

  function handleClose() {
    if (isClosed) {
      return;
    }
    isClosed = true;
    for (const { reject } of pendingWrites.splice(0)) {
      reject(createClosedError(remoteAddress));
    }
    closeListeners.forEach(listener => listener());
  }

  function destroy() {
    if (!isClosed) {
      socket.destroy();
      handleClose();
    }
  }

  function handleWritten(error) {
    if (error) {
      destroy();
    } else if (!isClosed) {
      pendingWrites.shift().resolve();
      writeNextChunk();
    }
  }

  function writeNextChunk() {
    if (pendingWrites.length > 0) {
      const { text, encoding } = pendingWrites[0];
      // react-native-tcp-socket runs the callback only as the third argument.
      socket.write(text, encoding, handleWritten);
    } else if (isEnding) {
      socket.end();
    }
  }

  function write(text, encoding) {
    if (isClosed || isEnding) {
      return Promise.reject(createClosedError(remoteAddress));
    }
    // iOS ignores an empty write and never calls back.
    if (text === '') {
      return Promise.resolve();
    }
    return new Promise((resolve, reject) => {
      pendingWrites.push({ text, encoding, resolve, reject });
      if (pendingWrites.length === 1) {
        writeNextChunk();
      }
    });
  }

  function end() {
    if (isClosed || isEnding) {
      return;
    }
    isEnding = true;
    if (pendingWrites.length === 0) {
      socket.end();
    }
  }

  // Both modules destroy the socket when they emit 'error'.
  socket.on('error', handleClose);
  socket.on('close', handleClose);

  return {
    remoteAddress,
    onData: listener => socket.on('data', listener),
    onEnd: listener => socket.on('end', listener),
    onClose: listener => closeListeners.push(listener),
    write,
    end,
    destroy,
  };
}
