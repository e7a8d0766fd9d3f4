import type { RequestHandler } from 'express';
import helmet, { xContentTypeOptions } from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

/** Sync answers only a script that has a token, in JSON. A page's headers would double a small one. */
export function securityHeaders(): RequestHandler {
  const forSync = xContentTypeOptions();
  const forAllElse = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The browser's database is SQLite in WebAssembly.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        // React Native for the web writes its styles at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: [SELF, 'blob:', 'data:'],
        objectSrc: [NONE],
        baseUri: [NONE],
        formAction: [NONE],
        frameAncestors: [NONE],
      },
    },
    xFrameOptions: { action: 'deny' },
  });
  return (request, response, next) =>
    (request.url.startsWith('/sync/') ? forSync : forAllElse)(
      request,
      response,
      next,
    );
}
