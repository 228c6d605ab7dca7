/** Long enough for the download to have read it. */
const URL_MS = 60_000;

export async function saveCsv(name: string, csv: string) {
  const url = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
  setTimeout(() => URL.revokeObjectURL(url), URL_MS);
  await downloadFrom(url, name);
}

export async function downloadFrom(href: string, download = '') {
  Object.assign(document.createElement('a'), { href, download }).click();
}
