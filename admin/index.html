<!doctype html>
<html lang="hu">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="/src/ui/mark.png" type="image/png" />
    <title>Kapualj – hivatali felület</title>
  </head>
  <body>
    <noscript>A hivatali felület használatához engedélyezze a JavaScriptet.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.jsx"></script>
  </body>
</html>
