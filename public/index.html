<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#b91c1c" />
    <title>Lintel</title>
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f9fafb;
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica,
          Arial, sans-serif;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      [role='button'],
      [role='checkbox'],
      [role='radio'],
      [role='tab'] {
        -webkit-user-select: none;
        user-select: none;
      }
      #root:empty {
        background: url('/icons/icon.svg') center / 72px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Lintel needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
