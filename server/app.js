// The Express application: the API, its reference, and the browser app.
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import once from 'lodash/once.js';
import { Refusal } from '../rules/errors/index.js';
import { sendError } from './middlewares/errors.js';
import { buildOpenApi } from './routes/core/openApi.js';
import { createRouter } from './routes/core/router.js';
import { webApp } from './webApp.js';

const LOOPBACK = ['http', 'ws'].flatMap(scheme => [
  `${scheme}://localhost:*`,
  `${scheme}://127.0.0.1:*`,
]);

const pageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // Sign-in can point the app at another of the clinic's servers.
      connectSrc: ["'self'", 'https:', 'wss:', ...LOOPBACK],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      styleSrc: ["'self'", "'unsafe-inline'"],
      upgradeInsecureRequests: null,
    },
  },
});

// Loaded at the first visit, which most servers never have.
const referencePage = once(async () => {
  const { serve, setup } = (await import('swagger-ui-express')).default;
  const swaggerOptions = { url: '/openapi.json', validatorUrl: null };
  return express
    .Router()
    .use(serve, setup(null, { customSiteTitle: 'AF Doctor API', swaggerOptions }));
});

function apiHeaders(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('X-Content-Type-Options', 'nosniff');
  next();
}

export function createApp(runtime, routes) {
  const app = express().disable('x-powered-by').disable('etag');
  app.set('trust proxy', runtime.settings.trustedProxies ?? false);
  const openApi = once(() => buildOpenApi(routes));

  app.use(compression({ level: 1 }));
  // Any origin may call: tokens travel in a header, never in a cookie.
  app.use(cors({ maxAge: 7200 }), apiHeaders, createRouter(runtime, routes));

  app.use(pageHeaders);
  app.get('/', (_request, response) => response.redirect('/app/'));
  app.get('/openapi.json', (_request, response) => response.json(openApi()));
  app.use('/docs', async (...exchange) => (await referencePage())(...exchange));
  app.use('/app', webApp);

  app.use((_request, _response, next) => next(new Refusal('not_found')));
  app.use(sendError);
  return app;
}
