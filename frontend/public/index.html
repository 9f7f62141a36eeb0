<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Walkthrough</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #07070f;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :has(> [data-list-cell]) {
        reading-flow: source-order;
      }
      /* The router takes a covered screen's size away, so that its lists lose their place and draw
         every row, and it leaves a tab that is behind another within the keyboard's reach. */
      #root [aria-hidden="true"]:has([data-screen]) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript style="color: white">Walkthrough needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
