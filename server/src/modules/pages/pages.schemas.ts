import { z } from 'zod';
import { languageSchema } from '../../http/common.schemas.js';
import { defineOperation } from '../../http/operation.js';

const documentSchema = z
  .object({
    title: z.string(),
    sections: z.array(z.object({ heading: z.string(), body: z.string() })),
  })
  .meta({ id: 'PolicyDocument' });

export const getAboutOperation = defineOperation({
  operationId: 'getAbout',
  method: 'get',
  path: '/about',
  summary: "Read the operator's support address and the policy texts, by Accept-Language",
  access: 'public',
  responses: {
    200: z
      .object({
        support_email: z.string().nullable(),
        is_password_reset_available: z.boolean(),
        privacy: documentSchema,
        rules: documentSchema,
      })
      .meta({ id: 'About' }),
  },
});

const pageOperation = {
  method: 'get',
  access: 'public',
  query: z.object({ language: languageSchema.optional() }),
  responseContentType: 'text/html',
  responses: { 200: z.string() },
} as const;

export const getPrivacyPageOperation = defineOperation({
  ...pageOperation,
  operationId: 'getPrivacyPage',
  path: '/privacy',
  summary: 'Read the privacy text, in `language` or by Accept-Language',
});

export const getRulesPageOperation = defineOperation({
  ...pageOperation,
  operationId: 'getRulesPage',
  path: '/rules',
  summary: 'Read the community rules, in `language` or by Accept-Language',
});

export const getAccountDeletionPageOperation = defineOperation({
  ...pageOperation,
  operationId: 'getAccountDeletionPage',
  path: '/account-deletion',
  summary: 'Read how to delete an account, in `language` or by Accept-Language',
});

export type PolicyDocument = z.infer<typeof documentSchema>;
