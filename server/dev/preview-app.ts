import cors from 'cors';
import express, { type Express } from 'express';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** An app that admits the browser preview's origin. A phone needs no CORS, so production has none. */
export function createPreviewApp(): Express {
  return express()
    .disable('x-powered-by')
    .use(cors({ origin: LOCAL_ORIGIN, exposedHeaders: ['Date', 'Retry-After'], maxAge: 600 }));
}
