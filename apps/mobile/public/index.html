<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0b0b0c;
        -webkit-font-smoothing: antialiased;
      }
      /* On Linux, letters are otherwise rounded to whole pixels, and lines come out wider than on a phone. */
      * {
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
      }
      /* Each paragraph of a text takes its own direction, as on a phone. */
      [dir='auto'] {
        unicode-bidi: plaintext;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
