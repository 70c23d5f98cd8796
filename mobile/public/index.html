<!doctype html>
<html lang="zh-Hant-TW">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Verified Singles</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* On a weak signal the app takes some seconds to arrive. */
      #root:empty::before {
        content: 'VERIFIED SINGLES';
        margin: auto;
        font: 18px monospace;
        color: #5849c2;
        animation: arriving 1s alternate infinite;
      }
      @keyframes arriving {
        to {
          opacity: 0.4;
        }
      }
      :is(input, textarea):focus {
        outline: 2px solid #6c5ce7;
        outline-offset: -1px;
      }
      [aria-invalid='true']:focus {
        outline-color: #c53030;
      }
      /* A screen behind another keeps its layout. With none, its list would measure every row as empty, mount them all and lose its place. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>請開啟 JavaScript。Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
