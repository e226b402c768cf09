import type { ErrorCode, Language } from '@logbook/domain';
import escapeHtml from 'escape-html';
import { DELETION_PAGE_TEXTS, type DeletionPageTexts } from './deletion-page-texts';

export interface DeletionPageState {
  language: Language;
  isDeleted?: boolean;
  /** The address of a failed attempt, as it was typed. */
  email?: string;
  errorCode?: ErrorCode;
}

const STYLESHEET = `
  :root { color-scheme: light dark; --background: #f2f0ea; --surface: #fff; --text: #14181d; --secondary: #55554f;
    --border: #878275; --danger: #b01e17; --danger-muted: #fde5e1; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0e1114; --surface: #1a1e23; --text: #f6f4ee; --secondary: #b4b6b5;
      --border: #7b818a; --danger: #ff988e; --danger-muted: #451d1a; }
  }
  * { box-sizing: border-box; }
  body { max-width: 30rem; margin: auto; padding: 16px; background: var(--background); color: var(--text);
    font: 1.0625rem/1.4 system-ui, sans-serif; }
  header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
  header strong { padding: 8px 12px; border-radius: 8px; background: #ffd21e; color: #14181d; }
  a { padding: 12px 0; color: inherit; }
  h1 { margin: 24px 0 8px; font-size: 2rem; line-height: 1.15; }
  p { color: var(--secondary); }
  p strong { color: var(--text); }
  label { display: block; margin: 12px 0; font-weight: 600; }
  input, button { width: 100%; min-height: 60px; padding: 0 16px; font: inherit; }
  input { margin-top: 4px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface); }
  button { border: 0; border-radius: 16px; background: var(--danger); color: var(--surface); font-weight: 700; }
  .confirmation { display: flex; align-items: center; gap: 12px; }
  .confirmation input { flex: none; width: 28px; min-height: 48px; margin: 0; accent-color: var(--danger); }
  [role=alert] { padding: 12px 16px; border-radius: 12px; background: var(--danger-muted); color: var(--danger); }
`;

const OTHER_LANGUAGE_LINKS: Record<Language, string> = {
  sk: '<a href="?language=en" lang="en">English</a>',
  en: '<a href="?language=sk" lang="sk">Slovenčina</a>',
};

function renderError({ errors }: DeletionPageTexts, errorCode: ErrorCode): string {
  return `<p role="alert">${escapeHtml(errors[errorCode] ?? errors.internal_error)}</p>`;
}

function renderForm(texts: DeletionPageTexts, { email = '', errorCode }: DeletionPageState): string {
  return `
    <p><strong>${escapeHtml(texts.retained)}</strong></p>
    <p>${escapeHtml(texts.erased)}</p>
    ${errorCode ? renderError(texts, errorCode) : ''}
    <form method="post">
      <label>${escapeHtml(texts.email)}
        <input name="email" type="email" autocomplete="username" value="${escapeHtml(email)}" required>
      </label>
      <label>${escapeHtml(texts.password)}
        <input name="password" type="password" autocomplete="current-password" required>
      </label>
      <label class="confirmation">
        <input name="confirmation" type="checkbox" required>${escapeHtml(texts.confirmation)}
      </label>
      <button>${escapeHtml(texts.submit)}</button>
    </form>
    <p>${escapeHtml(texts.forgottenPassword)}</p>`;
}

export function renderDeletionPage(state: DeletionPageState): string {
  const texts = DELETION_PAGE_TEXTS[state.language];
  const title = escapeHtml(state.isDeleted ? texts.deletedTitle : texts.title);
  const content = state.isDeleted ? `<p>${escapeHtml(texts.deletedText)}</p>` : renderForm(texts, state);

  return `<!doctype html>
<html lang="${state.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Stavebný denník</title>
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <header><strong>Stavebný denník</strong>${OTHER_LANGUAGE_LINKS[state.language]}</header>
    <main><h1>${title}</h1>${content}</main>
  </body>
</html>`;
}
