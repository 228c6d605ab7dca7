/** The entries of a zip that is neither compressed nor over 4 GB, as text by name. */
export function unzip(zip: Buffer) {
  const entries: Record<string, string> = {};
  // The last record says where the directory starts.
  let at = zip.readUInt32LE(zip.length - 6);
  while (zip.readUInt32LE(at) === 0x02014b50) {
    const nameEnd = at + 46 + zip.readUInt16LE(at + 28);
    const header = zip.readUInt32LE(at + 42);
    const start = header + 30 + zip.readUInt16LE(header + 26) + zip.readUInt16LE(header + 28);
    const content = zip.toString('utf8', start, start + zip.readUInt32LE(at + 24));
    entries[zip.toString('utf8', at + 46, nameEnd)] = content;
    at = nameEnd + zip.readUInt16LE(at + 30) + zip.readUInt16LE(at + 32);
  }
  return entries;
}
