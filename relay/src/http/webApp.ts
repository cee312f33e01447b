import type { FastifyInstance } from 'fastify';

import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';

import { notFound } from '../shared/failures';

const hidden = { schema: { hide: true } };

/** Serves the built web app at /app/. */
export async function serveWebApp(
  app: FastifyInstance,
  webRoot: string | undefined,
) {
  app.get('/', hidden, (_, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_, reply) => reply.redirect('/app/'));

  if (!webRoot || !existsSync(join(webRoot, 'index.html'))) {
    app.get('/app/', hidden, () => {
      throw notFound('web app on this relay. Build it with npm run build');
    });
    return;
  }
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        fontSrc: ["'self'", 'data:'],
        frameAncestors: ["'none'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // It would break plain HTTP on loopback, and every address is relative anyway.
        upgradeInsecureRequests: null,
      },
    },
    frameguard: { action: 'deny' },
    // The relay may share a domain with hosts that are not its to bind.
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(staticFiles, {
    dotfiles: 'ignore',
    prefix: '/app/',
    root: resolve(webRoot),
  });
}
