// Jest cannot load the server's modules, so they run here, and answer one question at a time.
import { startTestServer } from '../../../../tests/support/server.ts';
import { FACTS_QUERY } from '../../../../tests/wander/expected.ts';
import { foundFirm } from '../../../../tests/wander/firm.ts';

let server;

const answers = {
  async found() {
    await server?.stop();
    server = await startTestServer();
    return { url: server.url, ...(await foundFirm(server)) };
  },
  facts: async () => (await server.sql.query(FACTS_QUERY)).rows[0].facts,
};

process.on('message', (question: string) => void answers[question]().then(reply));
process.once('disconnect', () => void server?.stop());

/** As text, since Jest's sandbox has an `Array` of its own, and comparisons would tell them apart. */
function reply(answer) {
  process.send?.(JSON.stringify(answer));
}
