import os from 'os';

export const TEST_INTERFACE = 'veth0';

/** Returns the namespace's address. Throws outside start-test-network.sh. */
export function getTestAddress() {
  const address = process.env.TEST_NETWORK_ADDRESS;
  const interfaceNames = Object.keys(os.networkInterfaces());
  if (!address || !interfaceNames.every(name => /^(lo|veth[01])$/.test(name))) {
    throw new Error(
      'UPnP programs run only inside test/interop/start-test-network.sh; use `npm run test:interop`',
    );
  }
  return address;
}
