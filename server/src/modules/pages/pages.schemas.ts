import { z } from 'zod';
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
