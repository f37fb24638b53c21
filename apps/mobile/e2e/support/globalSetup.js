import { startGoServer } from '../../test/goServer';
import { startWebServer } from './webServer';

/**
 * Starts the app and the Go server, unless `E2E_APP_URL` or `E2E_SERVER_URL` names a running one.
 * @returns {Promise<() => Promise<unknown>>} The teardown.
 */
export default async function setUpServers() {
  const startedServers = [];
  const stopServers = () => Promise.all(startedServers.map((server) => server.stop()));

  async function provideServer(variableName, startServer) {
    if (process.env[variableName]) return;
    const server = await startServer();
    startedServers.push(server);
    process.env[variableName] = server.url;
  }

  try {
    await provideServer('E2E_SERVER_URL', () =>
      startGoServer({ SUPPORT_URL: 'https://support.example.com' }),
    );
    await provideServer('E2E_APP_URL', startWebServer);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
