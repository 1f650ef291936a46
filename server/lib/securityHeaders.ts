import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";
// Photos are shown from, and read back through, blob: and data: addresses.
const SELF_AND_PHOTOS = [SELF, 'blob:', 'data:'];

export const securityHeaders: RequestHandler = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      scriptSrc: [SELF],
      // react-native-web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: SELF_AND_PHOTOS,
      connectSrc: SELF_AND_PHOTOS,
      fontSrc: [SELF],
      manifestSrc: [SELF],
      workerSrc: [SELF],
      baseUri: [NONE],
      formAction: [NONE],
      frameAncestors: [NONE],
    },
  },
  // Any opener policy would cut the SSO popup off from the app when it returns from the provider.
  crossOriginOpenerPolicy: false,
  xFrameOptions: { action: 'deny' },
});
