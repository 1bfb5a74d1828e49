import type { FastifyReply } from 'fastify';

const STYLE_SHEET = `
  :root { color-scheme: light dark; --background: #ffffff; --text: #16181d; --muted: #555b66; --accent: #16181d; --on-accent: #ffffff; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #111317; --text: #f2f3f5; --muted: #aab0bb; --accent: #f2f3f5; --on-accent: #111317; }
  }
  body { margin: 0; min-height: 100dvh; display: grid; place-items: center; }
  body { background: var(--background); color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif; }
  main { box-sizing: border-box; width: 100%; max-width: 26rem; padding: 1.5rem; }
  h1 { margin: 0.25rem 0 0.75rem; font: 600 2rem/1.2 ui-serif, Georgia, serif; }
  small { color: var(--accent); font-size: 0.9375rem; font-weight: 600; }
  p { margin: 0 0 2rem; color: var(--muted); }
  .button { display: block; box-sizing: border-box; width: 100%; margin-top: 0.75rem; padding: 0.875rem; }
  .button { border: 1px solid var(--accent); border-radius: 0.75rem; background: none; color: var(--accent); }
  .button { font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
  .button.primary { background: var(--accent); color: var(--on-accent); }
  .button:active { opacity: 0.7; }
`;

/** `title` and `bodyHtml` are inserted unescaped, so neither may contain request data. */
export function sendHtmlPage(reply: FastifyReply, title: string, bodyHtml: string): FastifyReply {
  const html = `<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title}</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body><main><small>Voice Flashcards</small><h1>${title}</h1>${bodyHtml}</main></body>
    </html>`;
  return reply
    .type('text/html; charset=utf-8')
    .header('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'")
    .send(html);
}
