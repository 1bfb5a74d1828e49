import type { FastifyReply } from 'fastify';

// The colours are those of the app's theme, which the server cannot import because it depends on React Native.
const STYLE_SHEET = `
  :root { --background: #F4F6F2; --text: #10211E; --text-muted: #526360; --primary: #0B6B5C; --on-primary: #FFFFFF; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #0B1413; --text: #EDF4F1; --text-muted: #9BAFAA; --primary: #6FDDBE; --on-primary: #06241F; }
  }
  body {
    display: grid; place-items: center; min-height: 100dvh; margin: 0;
    background: var(--background); color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif; text-align: center;
  }
  main { box-sizing: border-box; width: 100%; max-width: 26rem; padding: 1.25rem; }
  small { color: var(--primary); font-size: 0.9375rem; font-weight: 700; }
  h1 { margin: 0.375rem 0 0.75rem; font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
  p { margin: 0 0 2rem; color: var(--text-muted); text-wrap: balance; }
  .button {
    display: block; box-sizing: border-box; width: 100%; margin-top: 0.75rem; padding: 0.875rem;
    border: 1px solid var(--primary); border-radius: 1.75rem; background: none; color: var(--primary);
    font: inherit; font-weight: 700; text-decoration: none; cursor: pointer;
  }
  .button.primary { background: var(--primary); color: var(--on-primary); }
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
