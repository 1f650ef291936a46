const STYLE = `
  :root { color-scheme: light dark; --soft: light-dark(#56657c, #9facbf); }
  * { box-sizing: border-box; }
  body { max-width: 560px; margin: 0 auto; padding: 20px; font: 16px/1.4 system-ui, sans-serif;
    background: light-dark(#f7f8fa, #0f172a); color: light-dark(#0f172a, #f8fafc); }
  h1 { margin: 0; font-size: 24px; }
  p, small { color: var(--soft); }
  small, strong { display: block; }
  pre { margin: 10px 0 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  .card { display: block; width: 100%; margin-top: 10px; padding: 14px 20px; border-radius: 14px;
    border: 1px solid light-dark(#e2e8f0, #334155); background: light-dark(#fff, #1e293b);
    color: inherit; font: inherit; text-align: left; }
  button.card { cursor: pointer; }
  button.card:hover { border-color: #0078d4; }
  .code { font-size: 28px; letter-spacing: 4px; color: light-dark(#006cc0, #3d9eff); user-select: all; }
`;

/** A page of a stand-in. Both arguments are HTML. */
export function page(title: string, content: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${content}</main>
</html>`;
}
