import manifest from '../../../package.json' with { type: 'json' };

export const release = manifest.version;

/** Whether a version is later than this one. A pre-release counts as its release. */
export function isNewerRelease(version: string): boolean {
  const numbers = (text: string) => text.replace(/[-+].*/, '');
  return numbers(version).localeCompare(numbers(release), 'en', { numeric: true }) > 0;
}
