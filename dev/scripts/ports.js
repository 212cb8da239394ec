import { once } from 'node:events';
import { connect } from 'node:net';
import { LOOPBACK_HOST } from '../addresses.js';

/** Returns whether a server accepts connections on `port` of the loopback address. */
export async function isPortListening(port) {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch (error) {
    if (error.code === 'ECONNREFUSED') return false;
    throw error;
  } finally {
    socket.destroy();
  }
}

/** Throws an error that names each busy port of `portsByService`. */
export async function assertPortsFree(portsByService) {
  const busyPorts = [];
  for (const [serviceName, port] of Object.entries(portsByService)) {
    if (await isPortListening(port)) busyPorts.push(`${port} (${serviceName})`);
  }
  if (busyPorts.length > 0) {
    throw new Error(
      `Ports in use: ${busyPorts.join(', ')}.\n` +
        'Stop the process that listens there, such as another `npm run dev`, and run this again.',
    );
  }
}
