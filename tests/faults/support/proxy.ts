import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** A line between the devices and the server. It dials only while `target` gives a port. */
export async function startProxy(target: () => number | undefined) {
  const sockets = new Set<Socket>();

  const listener = createServer({ noDelay: true }, (device) => {
    const port = target();
    if (!port) return void device.destroy();
    const server = connect({ port, host: '127.0.0.1', noDelay: true });
    relay(device, server, () => false);
    relay(server, device, () => proxy.swallowsReplies);
  });

  function relay(from: Socket, to: Socket, swallows: () => boolean) {
    let line: Promise<unknown> = Promise.resolve();
    const inOrder = (step: () => unknown) => {
      const delay = proxy.delayMs();
      line = Promise.all([line, delay > 0 && sleep(delay)]).then(step);
    };
    sockets.add(from);
    from.on('data', (bytes) => swallows() || inOrder(() => to.write(bytes)));
    from.on('error', () => {});
    from.on('close', () => {
      sockets.delete(from);
      inOrder(() => to.destroySoon());
    });
  }

  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const proxy = {
    url: `http://127.0.0.1:${listener.address().port}`,
    delayMs: () => 0,
    swallowsReplies: false,
    cut() {
      for (const socket of sockets) socket.destroy();
    },
    async stop() {
      proxy.cut();
      await once(listener.close(), 'close');
    },
  };
  return proxy;
}
