import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const PAGE_ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;

/**
 * Serves the back office's build from `directory` under /backoffice. The plugin is encapsulated, so
 * its security headers add no work to the API's routes.
 */
export const backOfficePages: FastifyPluginAsync<{ directory: string }> = async (
  server,
  { directory },
) => {
  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        // A venue's photoUrls can name other hosts.
        imgSrc: ["'self'", 'data:', 'https:'],
        // Mantine writes its CSS variables into a style element.
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    xFrameOptions: { action: 'deny' },
  });
  await server.register(fastifyStatic, { root: directory, serve: false });

  // Asset names contain a hash of their content.
  server.get<{ Params: { '*': string } }>(
    '/backoffice/assets/*',
    PAGE_ROUTE_OPTIONS,
    ({ params }, reply) =>
      reply.sendFile(`assets/${params['*']}`, { maxAge: '1y', immutable: true }),
  );

  // Every other path is a route of the single-page app.
  server.get('/backoffice/*', PAGE_ROUTE_OPTIONS, (_request, reply) =>
    reply.sendFile('index.html'),
  );
  server.get('/backoffice', PAGE_ROUTE_OPTIONS, (_request, reply) =>
    reply.redirect('/backoffice/'),
  );
};
