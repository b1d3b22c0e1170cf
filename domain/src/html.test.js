import { html } from "./html.js";

test("escapes an interpolated value", () => {
  expect(String(html`<p>${'<b a="1">&'}</p>`)).toBe("<p>&lt;b a=&quot;1&quot;&gt;&amp;</p>");
});

test("keeps the markup of a nested template", () => {
  expect(String(html`<p>${[html`<b>${"<"}</b>`]}</p>`)).toBe("<p><b>&lt;</b></p>");
});
