import type { FastifyHelmetOptions } from '@fastify/helmet';

// react-native-web adds an empty <style> element and fills it through the CSSOM. This is the hash of nothing.
const EMPTY_STYLE = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='";

// The one fixed style sheet that the rich text editor renders. The browser tests fail if an upgrade changes it.
const RICH_TEXT_STYLE = "'sha256-bHnhnwRex0Y5vSF5PHeH0oNDRkgvAoOq3uhNQQeE/wA='";

export const securityHeaders: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      scriptSrc: ["'self'"],
      styleSrc: ["'self'", EMPTY_STYLE, RICH_TEXT_STYLE],
      imgSrc: ["'self'"],
      connectSrc: ["'self'"],
      manifestSrc: ["'self'"],
      workerSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};
