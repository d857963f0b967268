import type { Author } from '@nightlife/contract';
import { shortened } from '../../views/shortened';
import { html } from './html';
import { pageStyle } from './pageStyle';
import type { Preview } from './previews';

export interface PageLinks {
  canonical?: string;
  app: string;
  /** Absent where the server has no web build. */
  web?: string;
}

const TAGLINE = 'Find what is on tonight.';
const SUMMARY_LENGTH = 200;
const TEXT_LENGTH = 1000;

const graphemes = new Intl.Segmenter();

function openGraph(
  { title, badge, facts = [], text, pictures, author, isPost }: Preview,
  url?: string,
) {
  const summary = [badge, ...(isPost ? [] : facts), text].filter(Boolean).join(' · ');
  const [picture] = pictures ?? [];
  const video = picture?.kind === 'video' && picture.status === 'ready' ? picture : undefined;
  const tags = {
    'og:site_name': 'Nightlife',
    'og:type': video ? 'video.other' : 'website',
    'og:url': url,
    'og:title': title,
    'og:description': shortened(summary.replace(/\s+/g, ' '), SUMMARY_LENGTH) || TAGLINE,
    'og:image': picture?.displayUrl ?? author?.avatarUrl,
    'og:video': video?.url,
    'og:video:type': video && 'video/mp4',
  };
  return [
    ...Object.entries(tags).map(
      ([property, content]) =>
        content && html`<meta property="${property}" content="${content}" />`,
    ),
    html`<meta name="twitter:card" content="${picture ? 'summary_large_image' : 'summary'}" />`,
  ];
}

function authorCapsule({ name, avatarUrl }: Author) {
  const initial = graphemes.segment(name).containing(0)?.segment.toUpperCase();
  const avatar = avatarUrl
    ? html`<img class="avatar" src="${avatarUrl}" alt="" />`
    : html`<span class="avatar" aria-hidden="true">${initial}</span>`;
  return html`<header>
    <p class="author">${avatar}<bdi>${name}</bdi></p>
  </header>`;
}

function pictureGrid({ pictures = [], title }: Preview) {
  const isAlone = pictures.length === 1;
  const tiles = pictures.map(
    ({ kind, status, url, displayUrl, thumbUrl, width, height, altText }) => {
      const size = html`width="${width}" height="${height}"`;
      return isAlone && kind === 'video' && status === 'ready'
        ? html`<video
            src="${url}"
            poster="${displayUrl}"
            ${size}
            preload="none"
            controls
            playsinline
          ></video>`
        : html`<img src="${isAlone ? displayUrl : thumbUrl}" ${size} alt="${altText || title}" />`;
    },
  );
  return tiles.length > 0 && html`<div class="pictures">${tiles}</div>`;
}

function card(preview: Preview) {
  const { title, isPost, author, badge, facts = [], text } = preview;
  const status = badge && html`<p class="badge">${badge}</p>`;
  const pictures = pictureGrid(preview);
  const heading = html`<h1 class="${isPost && 'unseen'}" dir="auto">${title}</h1>`;
  const words = text && html`<p class="text" dir="auto">${shortened(text, TEXT_LENGTH)}</p>`;
  const factList = facts.map((fact, index) => html`${index > 0 && ' · '}<bdi>${fact}</bdi>`);
  const details = facts.length > 0 && html`<p class="facts">${factList}</p>`;
  const parts = isPost
    ? [heading, status, words, pictures, details]
    : [pictures, status, heading, details, words];
  return html`<article>${author && authorCapsule(author)}${parts}</article>`;
}

export function renderPage(preview: Preview, links: PageLinks, { isIndexed = false } = {}): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="${isIndexed ? 'all' : 'noindex'}" />
        <title>${preview.title}</title>
        <link rel="icon" href="data:," />
        ${openGraph(preview, links.canonical)}
        <style>
          ${pageStyle}
        </style>
      </head>
      <body>
        <main>
          <p class="wordmark">nightlife</p>
          ${card(preview)}
          <nav>
            <a href="${links.app}">Open in the app</a>
            ${links.web && html`<a href="${links.web}">Continue in the browser</a>`}
          </nav>
        </main>
      </body>
    </html>`.text;
}
