import helmet from 'helmet';

const SELF = "'self'";
const NONE = "'none'";

export function securityHeaders() {
  return helmet({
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
}
