import { APP_ICON_SVG, type ErrorCode, type Language } from '@logbook/domain';
import escapeHtml from 'escape-html';
import { DELETION_PAGE_STYLESHEET } from './deletion-page-stylesheet';
import { DELETION_PAGE_TEXTS, type DeletionPageTexts } from './deletion-page-texts';

export interface DeletionPageState {
  language: Language;
  isDeleted?: boolean;
  /** The address of a failed attempt, as it was typed. */
  email?: string;
  errorCode?: ErrorCode;
}

/** The shapes of the Lucide icons that the app's notices use. */
const ICON_SHAPES = {
  archive:
    '<rect x="2" y="3" width="20" height="5" rx="1"/><path d="M4 8v11a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2V8M10 12h4"/>',
  trash:
    '<path d="M10 11v6M14 11v6M19 6v14a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V6M3 6h18M8 6V4a2 2 0 0 1 2-2h4a2 2 0 0 1 2 2v2"/>',
  alert: '<circle cx="12" cy="12" r="10"/><path d="M12 8v4M12 16h.01"/>',
  check: '<path d="M20 6 9 17l-5-5"/>',
};

const OTHER_LANGUAGE_LINKS: Record<Language, string> = {
  sk: '<a href="?language=en" lang="en">English</a>',
  en: '<a href="?language=sk" lang="sk">Slovenčina</a>',
};

function renderIcon(name: keyof typeof ICON_SHAPES): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">${ICON_SHAPES[name]}</svg>`;
}

function renderError({ errors }: DeletionPageTexts, errorCode: ErrorCode): string {
  const text = errors[errorCode] ?? errors.internal_error;
  return `<div class="notice danger" role="alert">${renderIcon('alert')}${escapeHtml(text)}</div>`;
}

function renderSuccess({ deletedText }: DeletionPageTexts): string {
  return `<div class="notice success">${renderIcon('check')}${escapeHtml(deletedText)}</div>`;
}

function renderForm(texts: DeletionPageTexts, { email = '', errorCode }: DeletionPageState): string {
  return `
    ${errorCode ? renderError(texts, errorCode) : ''}
    <div class="notice warning">${renderIcon('trash')}
      <p><strong>${escapeHtml(texts.erasedTitle)}</strong>${escapeHtml(texts.erased)}</p>
    </div>
    <div class="notice">${renderIcon('archive')}
      <p><strong>${escapeHtml(texts.retainedTitle)}</strong>${escapeHtml(texts.retained)}</p>
    </div>
    <form method="post">
      <label class="field">${escapeHtml(texts.email)}
        <input name="email" type="email" autocomplete="username" value="${escapeHtml(email)}" required>
      </label>
      <label class="field">${escapeHtml(texts.password)}
        <input name="password" type="password" autocomplete="current-password" required>
      </label>
      <label class="checkbox">
        <input name="confirmation" type="checkbox" required>${escapeHtml(texts.confirmation)}
      </label>
      <button>${escapeHtml(texts.submit)}</button>
    </form>
    <p>${escapeHtml(texts.forgottenPassword)}</p>`;
}

export function renderDeletionPage(state: DeletionPageState): string {
  const texts = DELETION_PAGE_TEXTS[state.language];
  const title = escapeHtml(state.isDeleted ? texts.deletedTitle : texts.title);
  const content = state.isDeleted ? renderSuccess(texts) : renderForm(texts, state);

  return `<!doctype html>
<html lang="${state.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Stavebný denník</title>
    <style>${DELETION_PAGE_STYLESHEET}</style>
  </head>
  <body>
    <header>${APP_ICON_SVG}<strong>Stavebný denník</strong>${OTHER_LANGUAGE_LINKS[state.language]}</header>
    <main><h1>${title}</h1>${content}</main>
  </body>
</html>`;
}
