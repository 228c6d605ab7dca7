// Jest cannot load the server's modules, so it runs here. It stops when its parent does.
import { startTestServer } from '../../../tests/support/server.ts';

const server = await startTestServer();
process.once('disconnect', () => void server.stop());
const [user, colleague] = await Promise.all(['Ana', 'Ben'].map((name) => server.createUser(name)));
process.send?.({ url: server.url, user, colleague });
