// The frame of the sandbox's own pages, and a template tag that keeps text as text.

class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | string | number | undefined | Part[];

function render(part: Part): string {
  if (part instanceof Markup) return part.text;
  if (Array.isArray(part)) return part.map(render).join("");
  return String(part ?? "").replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: strings }, ...parts.map(render)));

const STYLE = new Markup(`
  * { box-sizing: border-box }
  body { margin: 0 auto; max-width: 44rem; padding: 24px 16px; background: #f4f6f8; color: #14181f;
    font: 16px/1.45 system-ui, sans-serif }
  h1 { margin: 0 0 4px; font-size: 1.6rem }
  a { color: #00578a }
  p, small { color: #4a5361 }
  .tag { margin: 0; color: #7a4a00; font-size: .8rem; font-weight: 700; text-transform: uppercase }
  .card { display: block; width: 100%; margin: 8px 0; padding: 12px 16px; border: 1px solid #d3d9e0;
    border-radius: 10px; background: #fff; color: inherit; font: inherit; text-align: left;
    text-decoration: none; overflow-wrap: anywhere }
  a.card:hover, button.card:hover { border-color: #00578a; cursor: pointer }
  .card small { display: block }
  .card code { float: right; color: #00578a }
  pre { font: inherit; white-space: pre-wrap }
`);

export const page = (title: string, body: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <main>
          <p class="tag">Sandbox</p>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`.text;
