const fill = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;

export function Picture({ uri, fit }: { uri: string; fit: 'cover' | 'contain' }) {
  return <img src={uri} alt="" draggable={false} style={{ ...fill, objectFit: fit }} />;
}
