<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/app/icon.png" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <title>Nightlife</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its layout. With none, a list finds that all its rows are 0 tall,
         so it draws every one of them and asks for page after page. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Nightlife needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
