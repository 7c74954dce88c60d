<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- react-native-web and the printed report need inline styles; SQLite needs WebAssembly. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#F4F6F3" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#151718" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-maskable-512.png" />
    <title>Daynotch</title>
  </head>
  <body>
    <noscript>Daynotch runs in your browser and needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/main.tsx"></script>
  </body>
</html>
