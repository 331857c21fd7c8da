<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="" />
    <meta
      name="description"
      content="Linked notes in Markdown, rich text and plain text."
    />
    <title>Quipu</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
  </head>
  <body>
    <noscript>Quipu needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/web/main.ts"></script>
  </body>
</html>
