import { relative, sep } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const ownFiles = ["'self'", 'blob:', 'data:'];
// A user may name a server of their own, and a note may show a picture from the web.
const anyServer = ['https:', 'http://localhost:*', 'http://127.0.0.1:*'];

export async function addSecurityHeaders(app: FastifyInstance, https: boolean) {
  await app.register(helmet, {
    strictTransportSecurity: https && { includeSubDomains: false },
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web and the editors write their style sheets as they run.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: [...ownFiles, 'https:'],
        mediaSrc: [...ownFiles, 'https:'],
        fontSrc: ownFiles,
        connectSrc: [...ownFiles, ...anyServer],
        frameSrc: ["'self'", 'blob:'],
        frameAncestors: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
      },
    },
  });
}

/** Serves the built web app. A page's own URL, such as a note's, gets the app too, which then shows that page. */
export async function serveWebApp(app: FastifyInstance, root?: string) {
  if (root) {
    await app.register(staticFiles, {
      root,
      dotfiles: 'ignore',
      cacheControl: false,
      setHeaders(reply, path) {
        // The bundler names each file in assets/ after its content.
        const lasting = relative(root, path).split(sep).includes('assets');
        reply.header(
          'cache-control',
          lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  app.setNotFoundHandler(({ method, headers }, reply) =>
    root && method === 'GET' && headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send({ error: 'notFound' }),
  );
}
