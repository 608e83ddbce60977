import type { PolicyDocument } from '../pages.schemas.js';

export type DocumentName = 'privacy' | 'rules' | 'accountDeletion';

/** Every retention period that these texts state is enforced by a job; change both together. */
export interface Documents extends Record<DocumentName, PolicyDocument> {
  languageName: string;
  supportLabel: string;
}
