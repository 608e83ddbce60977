import escapeHtml from 'escape-html';
import { languageSchema, type Language } from '../../http/common.schemas.js';
import { DOCUMENTS_BY_LANGUAGE } from './documents/documents.js';
import type { DocumentName } from './documents/documents.types.js';
import type { PolicyDocument } from './pages.schemas.js';

const STYLE_SHEET = `
  :root { color-scheme: light dark; --text: #16211e; --page: #ffffff; --accent: #047857; --line: #dfe7e3 }
  @media (prefers-color-scheme: dark) {
    :root { --text: #e8f0ed; --page: #0f1715; --accent: #34d399; --line: #2a3733 }
  }
  body { max-width: 40rem; margin: 0 auto; padding: 0 1.25rem; background: var(--page);
    color: var(--text); font: 1rem/1.6 system-ui, sans-serif; overflow-wrap: break-word }
  header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between;
    padding: 0.5rem 0; border-bottom: 1px solid var(--line) }
  header strong { color: var(--accent); font-size: 1.25rem }
  nav { display: flex; gap: 1rem }
  nav a { padding: 0.625rem 0 }
  a { color: var(--accent) }
  a[aria-current] { color: inherit; font-weight: 600; text-decoration: none }
  h1 { margin: 2rem 0 0; font-size: 2rem; line-height: 1.2 }
  h2 { margin: 1.75rem 0 0.25rem; font-size: 1.125rem; line-height: 1.35 }
  p { margin: 0 0 0.75rem }
  main { padding-bottom: 1.5rem }
  footer { padding: 1.25rem 0 2rem; border-top: 1px solid var(--line) }
`;

function renderLanguageLink(language: Language, pageLanguage: Language): string {
  const current = language === pageLanguage ? ' aria-current="page"' : '';
  const name = escapeHtml(DOCUMENTS_BY_LANGUAGE[language].languageName);
  return `<a href="?language=${language}" lang="${language}"${current}>${name}</a>`;
}

function renderSection({ heading, body }: PolicyDocument['sections'][number]): string {
  const paragraphs = body.split('\n\n').map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`);
  return `<h2>${escapeHtml(heading)}</h2>${paragraphs.join('')}`;
}

function renderFooter(supportLabel: string, supportEmail: string): string {
  const address = escapeHtml(supportEmail);
  return `<footer>${escapeHtml(supportLabel)} <a href="mailto:${address}">${address}</a></footer>`;
}

export function renderPage(
  documentName: DocumentName,
  language: Language,
  supportEmail: string | null,
): string {
  const documents = DOCUMENTS_BY_LANGUAGE[language];
  const { title, sections } = documents[documentName];
  const links = languageSchema.options.map((option) => renderLanguageLink(option, language));
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · Pawflare</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header><strong>Pawflare</strong><nav>${links.join('')}</nav></header>
<main><h1>${escapeHtml(title)}</h1>${sections.map(renderSection).join('\n')}</main>
${supportEmail ? renderFooter(documents.supportLabel, supportEmail) : ''}
</body>
</html>
`;
}
