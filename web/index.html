<!doctype html>
<html lang="en" data-section="live">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Live and file captions for deaf and hard of hearing people."
    />
    <link rel="icon" type="image/svg+xml" href="/src/assets/favicon.svg" />
    <title>Sayline</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Sayline needs JavaScript. Turn it on in your browser and reload this page.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
