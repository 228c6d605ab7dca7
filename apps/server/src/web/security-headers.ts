import type { Context } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { publicOrigin } from '../gateway/origin.ts';
import type { Settings } from '../settings.ts';

export function securityHeaders(settings: Pick<Settings, 'publicUrl'>) {
  const gateway = (c: Context) => publicOrigin(c, settings);
  // Not every browser counts a WebSocket to the page's own host as 'self'.
  const realtime = (c: Context) => gateway(c).replace(/^http/, 'ws');

  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'"],
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", gateway, realtime],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    // For this host alone: its subdomains may be someone else's.
    strictTransportSecurity: 'max-age=15552000',
    xFrameOptions: 'DENY',
  });
}
