import { secureHeaders } from "hono/secure-headers";

const OWN = "'self'";
const OWN_OR_IN_MEMORY = [OWN, "blob:", "data:"];

/** The policy names no other origin, so the browser itself keeps trip data from going to one. */
export const securityHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: [OWN],
    // The document engine reads barcodes in WebAssembly.
    scriptSrc: [OWN, "'wasm-unsafe-eval'"],
    // react-native-web writes its styles into the page.
    styleSrc: [OWN, "'unsafe-inline'"],
    imgSrc: OWN_OR_IN_MEMORY,
    fontSrc: OWN_OR_IN_MEMORY,
    connectSrc: OWN_OR_IN_MEMORY,
    frameAncestors: [OWN],
    formAction: [OWN],
    baseUri: ["'none'"],
    objectSrc: ["'none'"],
  },
  // This process speaks plain HTTP. Pinning a domain to HTTPS is for whatever holds its certificate.
  strictTransportSecurity: false,
});
