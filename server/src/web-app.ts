import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';
import type { Area } from './lib/http/serve';
import { WEB_BUILD_DIR } from './paths';

const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\.\w+/;

/** The app's web build. The API has the root, so the screens live under /app. */
export const webApp: Area = {
  routes({ app }) {
    app.get('/', (_request, reply) => reply.redirect('/app/'));
    app.register(
      async (screens) => {
        await screens.register(helmet, {
          contentSecurityPolicy: {
            directives: {
              'img-src': ["'self'", 'blob:', 'data:'],
              'media-src': ["'self'", 'blob:'],
              'connect-src': ["'self'", 'blob:', 'data:'],
              'font-src': ["'self'", 'data:'],
              'style-src': ["'self'", "'unsafe-inline'"],
              'upgrade-insecure-requests': null,
            },
          },
        });
        await screens.register(serveFiles, {
          root: WEB_BUILD_DIR,
          preCompressed: true,
          cacheControl: false,
          setHeaders: (response, path) => {
            response.setHeader('cache-control', HASHED_FILE.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
            // Without a closing slash, /app is outside a service worker's default reach.
            response.setHeader('service-worker-allowed', '/app');
          },
        });
        screens.setNotFoundHandler((request, reply) =>
          HASHED_FILE.test(request.url) ? reply.code(404).send() : reply.code(200).sendFile('index.html'),
        );
      },
      { prefix: '/app' },
    );
  },
};
