<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Nodori</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <script>
      // Before the first paint, so that the page never flashes the wrong theme.
      {
        const { dataset } = document.documentElement;
        dataset.appearance = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
        try {
          const { appearance } = JSON.parse(localStorage.getItem('nodori.settings'));
          if (appearance === 'dark' || appearance === 'light') dataset.appearance = appearance;
        } catch {
          // With no readable settings, the device decides.
        }
      }
    </script>
    <style>
      html {
        --focus: #5b2fb0;
        background: #f4f0fc;
        color-scheme: light;
      }
      html[data-appearance='dark'] {
        --focus: #b79bff;
        background: #130a26;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        line-break: strict;
      }
      * {
        scrollbar-width: thin;
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/splash.svg') center / 96px no-repeat;
      }
      :focus-visible:not(input) {
        outline: 3px solid var(--focus);
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Nodori needs JavaScript. / Nodori を使うには JavaScript を有効にしてください。</noscript>
    <div id="root"></div>
  </body>
</html>
