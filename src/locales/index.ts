import { en } from './en';
import { es } from './es';
import { tr } from './tr';

export const resources = { en, es, tr };

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
