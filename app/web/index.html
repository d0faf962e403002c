<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta
      name="theme-color"
      media="(prefers-color-scheme: dark)"
      content="<%= dark.panel %>" />
    <meta name="theme-color" content="<%= light.panel %>" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <title>Бокс-клуб</title>
    <% for (const script of scripts) { %>
    <script defer src="/app/<%= script %>"></script>
    <% } %>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
