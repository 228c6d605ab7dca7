import type { Server } from 'node:http';
import { WebSocketServer } from 'ws';
import type { AdmitSocket } from '../../limits/sockets.ts';
import type { Authorize } from './authorize.ts';
import { serveSocket } from './socket.ts';
import type { Topics } from './topics.ts';

const maxFrameBytes = 16 * 1024;

interface Parts {
  topics: Topics;
  authorize: Authorize;
  admit: AdmitSocket;
}

/** The part of Supabase Realtime that the app uses: listening to private Broadcast channels. */
export function serveRealtime(http: Server, { topics, authorize, admit }: Parts, pingMs = 30_000) {
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/realtime/v1/websocket',
    maxPayload: maxFrameBytes,
    verifyClient: ({ req }, answer) => answer(admit(req), 429, 'Too many sockets.'),
  });

  http.on('upgrade', (request, stream, head) => {
    sockets.handleUpgrade(request, stream, head, (socket) => {
      serveSocket(socket, topics, authorize, pingMs);
      if (!/[?&]vsn=2\.0\.0(&|$)/.test(request.url ?? '')) {
        socket.close(1002, 'Only protocol 2.0.0 is spoken here');
      }
    });
  });

  return {
    close() {
      sockets.close();
      for (const socket of sockets.clients) socket.close(1001, 'The server is stopping');
      // A client that has gone quiet never answers the goodbye.
      setTimeout(() => sockets.clients.forEach((socket) => socket.terminate()), 1000).unref();
    },
  };
}
