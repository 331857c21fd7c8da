<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Quipu</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/dev/web.ts"></script>
  </body>
</html>
