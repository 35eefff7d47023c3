const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** In a browser expo-image renders three times for each picture, which a scrolling list cannot afford. */
export function Picture({ url }: { url: string }) {
  return <img key={url} src={url} alt="" decoding="async" style={FILL} />;
}
