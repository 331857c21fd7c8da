<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file:; style-src 'self' file: 'unsafe-inline'; font-src 'self' file: data:; img-src blob: data: file:; media-src blob: data: file:; base-uri 'none'; form-action 'none'"
    />
    <meta http-equiv="x-dns-prefetch-control" content="off" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1"
    />
    <title>Quipu</title>
  </head>
  <body>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
