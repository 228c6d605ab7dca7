import { findOrGet, fromSystem, missing } from './install.js';
import { majorVersion, onPath } from './search.js';

const PACKAGES = { apt: 'dovecot-imapd', brew: 'dovecot', dnf: 'dovecot' };
const POLICY = '/usr/sbin/policy-rc.d';

/**
 * Debian's package would start a service that listens on every address, now and at each boot.
 * @param {string} install
 */
const withoutService = (install) => `
  if [ ! -e ${POLICY} ]; then
    trap 'rm -f ${POLICY}' EXIT
    trap 'exit 1' INT TERM HUP
    printf '#!/bin/sh\\nexit 101\\n' > ${POLICY} && chmod 755 ${POLICY}
  fi
  ${install} && update-rc.d dovecot disable`;

/** Sets DOVECOT_PATH to an IMAP server for the tests, installed if need be. conda-forge has none. */
export async function ensureDovecot() {
  if (process.env.DOVECOT_PATH) return;
  const find = () =>
    [...onPath('dovecot'), '/usr/sbin/dovecot', '/opt/homebrew/sbin/dovecot'].find(
      (program) => majorVersion(program) > 0,
    );

  const dovecot = await findOrGet(find, [() => fromSystem('Dovecot', PACKAGES, withoutService)]);
  if (!dovecot) throw missing('Dovecot', PACKAGES);
  process.env.DOVECOT_PATH = dovecot;
}
