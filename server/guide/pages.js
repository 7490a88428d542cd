import { MAX_QUERY_CHARS } from "../../core/help/helpSearch.js";
import { findHelpPage, HELP_GROUPS } from "../../core/help/index.js";
import { PALETTES } from "../../core/utils/palettes.js";
import { html } from "./html.js";

const TITLE_CHARS = 60;

const colours = ({ page, card, field, border, text, muted, tones }) =>
  `--page:${page};--card:${card};--field:${field};--border:${border};--text:${text};--muted:${muted};--link:${tones.info.text}`;

const STYLE = `
:root{color-scheme:light dark;${colours(PALETTES.light)}}
@media(prefers-color-scheme:dark){:root{${colours(PALETTES.dark)}}}
body{margin:0 auto;max-width:44rem;padding:1rem 1rem 3rem;background:var(--page);color:var(--text);font:1rem/1.55 Inter,system-ui,sans-serif}
h1{line-height:1.2;overflow-wrap:anywhere}h2{font-size:1.25rem;margin:2rem 0 .5rem}li{margin:.4rem 0}
a{color:var(--link);text-decoration:none}a:hover{text-decoration:underline}
header a{display:inline-block;padding:.65rem 0;font-weight:600}
form{display:flex;gap:.5rem}
input,button{min-height:44px;padding:0 1rem;border:0;border-radius:12px;background:var(--field);color:inherit;font:inherit}
input{flex:1;min-width:0}button{color:var(--link);font-weight:600}
.page{display:block;margin:.5rem 0;padding:.75rem 1rem;border:1px solid var(--border);border-radius:12px;background:var(--card);font-weight:600}
.summary{display:block;color:var(--muted);font-weight:400}`;

// `root` is the link from this page to /guide.
const layout = ({ title, root, query, content }) =>
  html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>${title} · Lap Timer</title>
      <style>
        ${STYLE}
      </style>
      <header>
        <a href="${root}">Lap Timer guide</a>
        <form action="${root}" role="search">
          <input
            type="search"
            name="q"
            maxlength="${MAX_QUERY_CHARS}"
            value="${query}"
            aria-label="Search the guide"
            placeholder="Search the guide"
          />
          <button>Search</button>
        </form>
      </header>
      <main>
        <h1>${title}</h1>
        ${content}
      </main>
    </html>`.text;

const links = (root, pages) =>
  pages.map(
    ({ id, title, summary }) =>
      html`<a class="page" href="${root}/${id}"
        >${title}<span class="summary">${summary}</span></a
      >`,
  );

const items = (texts) => texts.map((text) => html`<li>${text}</li>`);

const section = ({ heading, text = [], steps, points }) => [
  html`<h2>${heading}</h2>`,
  [text].flat().map((paragraph) => html`<p>${paragraph}</p>`),
  steps &&
    html`<ol>
      ${items(steps)}
    </ol>`,
  points &&
    html`<ul>
      ${items(points)}
    </ul>`,
];

export const contentsPage = (root) =>
  layout({
    title: "User guide",
    root,
    content: HELP_GROUPS.map(({ title, pages }) => [html`<h2>${title}</h2>`, links(root, pages)]),
  });

export const resultsPage = (root, query, pages) =>
  layout({
    title: query.length > TITLE_CHARS ? "Results" : `Results for “${query}”`,
    root,
    query,
    content:
      pages.length > 0
        ? links(root, pages)
        : html`<p>No page matches. Try other words, or send a ticket from Help in the app.</p>`,
  });

export const helpPage = (root, { title, summary, sections, related }) =>
  layout({
    title,
    root,
    content: [
      html`<p class="summary">${summary}</p>`,
      sections.map(section),
      html`<h2>See also</h2>`,
      links(root, related.map(findHelpPage)),
    ],
  });

export const missingPage = (root, nearPages) =>
  layout({
    title: "No such page",
    root,
    content: [
      html`<p>Search above, or start from <a href="${root}">the contents</a>.</p>`,
      links(root, nearPages),
    ],
  });

export const problemPage = (root, message) =>
  layout({ title: "That did not work", root, content: html`<p>${message}</p>` });
