import { css } from './html';

/** The app's look, for a page that must load at once and runs no script. */
export const pageStyle = css`
  @font-face {
    font-family: Figtree;
    font-display: swap;
    src: url(/s/fonts/regular.ttf);
  }
  @font-face {
    font-family: Figtree;
    font-display: swap;
    font-weight: 600 800;
    src: url(/s/fonts/bold.ttf);
  }
  :root {
    color-scheme: light dark;
    --ink: #1c1c1e;
    --on-ink: #fff;
    --surface: #fff;
    --raised: #fff;
    --divider: #e5e5ea;
    --body: #3c3c43;
    --muted: #50555f;
    --page: linear-gradient(#e0e0e0, #b8d4be, #fff);
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --ink: #f3f3f3;
      --on-ink: #1c1c1e;
      --surface: #1f1f22;
      --raised: #333338;
      --divider: #3a3a3c;
      --body: #dcdce1;
      --muted: #adadb6;
      --page: linear-gradient(#372b50, #1a1723, #111113);
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    min-height: 100vh;
    background: var(--page);
    color: var(--ink);
    font:
      1rem/1.375 Figtree,
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main {
    display: grid;
    grid-template-columns: 100%;
    gap: 20px;
    max-width: 480px;
    margin: auto;
    padding: 20px 20px 32px;
  }
  .wordmark {
    font-size: 1.75rem;
    font-weight: 800;
    letter-spacing: -0.045em;
  }
  article {
    display: grid;
    grid-template-columns: 100%;
    gap: 12px;
    margin-top: 12px;
    padding: 20px;
    border-radius: 24px;
    background: var(--surface);
    box-shadow: 0 4px 12px #00000014;
  }
  header {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-top: -42px;
  }
  .author {
    display: flex;
    align-items: center;
    gap: 8px;
    min-width: 0;
    padding: 4px 16px 4px 4px;
    border-radius: 99px;
    background: var(--raised);
    box-shadow: 0 2px 8px #0000001a;
    font-weight: 700;
  }
  .author bdi {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .avatar {
    display: grid;
    flex: none;
    place-items: center;
    width: 36px;
    height: 36px;
    border-radius: 50%;
    background: #4a3b69;
    color: #fff;
    object-fit: cover;
  }
  .badge {
    justify-self: start;
    padding: 6px 12px;
    border-radius: 14px;
    background: #4a3b69;
    color: #fff;
    font-size: 0.8125rem;
    font-weight: 600;
  }
  h1 {
    font-size: 1.375rem;
    font-weight: 800;
    line-height: 1.25;
    letter-spacing: -0.015em;
  }
  .unseen {
    position: absolute;
    clip-path: inset(50%);
  }
  .text {
    color: var(--body);
    white-space: pre-line;
  }
  .facts {
    color: var(--muted);
    font-size: 0.875rem;
  }
  .facts bdi {
    display: inline-block;
  }
  .pictures {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 3px;
    overflow: hidden;
    border-radius: 14px;
  }
  .pictures > * {
    width: 100%;
    height: auto;
    max-height: 60vh;
    background: var(--divider);
    object-fit: cover;
  }
  .pictures > :only-child {
    object-fit: contain;
  }
  .pictures > :not(:only-child) {
    aspect-ratio: 1;
  }
  .pictures > :first-child:nth-last-child(odd) {
    grid-column: span 2;
  }
  .pictures > :first-child:nth-last-child(3) {
    aspect-ratio: 2;
  }
  nav {
    display: grid;
    gap: 8px;
  }
  nav a {
    display: grid;
    place-items: center;
    min-height: 52px;
    padding: 8px 20px;
    border-radius: 99px;
    background: var(--raised);
    box-shadow: 0 2px 8px #0000001a;
    color: var(--ink);
    font-weight: 600;
    text-decoration: none;
  }
  nav a:first-child {
    background: var(--ink);
    color: var(--on-ink);
  }
  nav a:active {
    opacity: 0.75;
  }
`;
