import { html } from "@stringline/domain/html";

const STYLES = html`<style>
  body {
    margin: 0;
    padding: 32px 16px;
    background: #f4f6f9;
    color: #1f2d3b;
    font:
      16px/1.45 -apple-system,
      "Segoe UI",
      Roboto,
      sans-serif;
  }
  main {
    max-width: 440px;
    margin: 0 auto;
    padding: 28px;
    background: #fff;
    border-radius: 12px;
    overflow-wrap: anywhere;
  }
  h1 {
    margin: 12px 0;
    font-size: 24px;
    line-height: 1.25;
  }
  p,
  dt {
    color: #566575;
  }
  dt {
    margin-top: 14px;
    font-size: 14px;
  }
  dd {
    margin: 0;
    font-weight: 600;
  }
  .brand {
    color: #2563eb;
    font-weight: 700;
  }
  .button {
    display: block;
    margin-top: 20px;
    padding: 14px;
    border-radius: 10px;
    background: #2563eb;
    color: #fff;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
</style>`;

/** Sends a small page for a link opened outside the app. `content` comes from the html tag. */
export function sendPublicPage(response, title, content) {
  const page = html`<!doctype html>
    <html lang="en-AU">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Stringline</title>
        ${STYLES}
      </head>
      <body>
        <main>
          <div class="brand">Stringline</div>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  response.type("html").send(String(page));
}
