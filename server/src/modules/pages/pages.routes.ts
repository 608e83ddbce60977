import { promisify } from 'node:util';
import helmet from 'helmet';
import { getRequestLanguage } from '../../http/language.js';
import { defineRoute, type RouteInput } from '../../http/route.js';
import { DOCUMENTS_BY_LANGUAGE } from './documents/documents.js';
import type { DocumentName } from './documents/documents.types.js';
import { renderPage } from './page-html.js';
import {
  getAboutOperation,
  getAccountDeletionPageOperation,
  getPrivacyPageOperation,
  getRulesPageOperation,
} from './pages.schemas.js';

// Only these routes return documents that a browser renders. HSTS is the reverse proxy's choice.
const setSecurityHeaders = promisify(helmet({ strictTransportSecurity: false }));

type PageInput = Pick<
  RouteInput<typeof getPrivacyPageOperation>,
  'context' | 'query' | 'request' | 'response'
>;

function createPageHandler(documentName: DocumentName) {
  return async ({ context, query, request, response }: PageInput) => {
    await setSecurityHeaders(request, response);
    const language = query.language ?? getRequestLanguage(request);
    response
      .vary('Accept-Language')
      .send(renderPage(documentName, language, context.config.supportEmail));
  };
}

export const pageRoutes = [
  defineRoute(getAboutOperation, ({ context, request }) => {
    const { privacy, rules } = DOCUMENTS_BY_LANGUAGE[getRequestLanguage(request)];
    return {
      status: 200,
      body: {
        support_email: context.config.supportEmail,
        is_password_reset_available: context.mailer !== null,
        privacy,
        rules,
      },
    };
  }),
  defineRoute(getPrivacyPageOperation, createPageHandler('privacy')),
  defineRoute(getRulesPageOperation, createPageHandler('rules')),
  defineRoute(getAccountDeletionPageOperation, createPageHandler('accountDeletion')),
];
