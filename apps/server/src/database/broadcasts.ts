/** One call of `realtime.send`. */
export interface Broadcast {
  topic: string;
  event: string;
  /** JSON, as PostgreSQL wrote it. */
  payload: string;
}

/** Must be a transaction's last statement. */
export const collectBroadcasts = { text: 'select realtime.collect() as lines', values: [] };

/** Reads the lines of `realtime.collect()`. JSON holds no raw tab or line break. */
export function parseBroadcasts(lines: string | null | undefined): Broadcast[] {
  if (!lines) return [];
  return lines
    .slice(0, -1)
    .split('\n')
    .map((line) => {
      const [topic = '', event = '', payload = ''] = line.split('\t');
      return { topic: String(JSON.parse(topic)), event: String(JSON.parse(event)), payload };
    });
}
