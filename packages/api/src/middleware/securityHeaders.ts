import type { RequestHandler } from 'express';
import helmet from 'helmet';

/**
 * The web app loads nothing from elsewhere, and may call the server that its user names in Settings. It is often reached over plain http on a local network,
 * so upgrading to https is left to the proxy that provides it.
 */
export function securityHeaders(): RequestHandler {
    return helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'self'"],
                // SQLite runs as WebAssembly, and react-native-web writes its styles at run time.
                scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
                styleSrc: ["'self'", "'unsafe-inline'"],
                connectSrc: ["'self'", 'https:', 'http:'],
                imgSrc: ["'self'", 'data:'],
                objectSrc: ["'none'"],
                baseUri: ["'self'"],
                formAction: ["'self'"],
                frameAncestors: ["'none'"],
            },
        },
        strictTransportSecurity: false,
    });
}
