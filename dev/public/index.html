<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="/favicon.png" />
    <title>Headbadge</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #2b2b2b;
      }
      #root {
        display: flex;
        margin: 0 auto;
        background: #000;
      }
      * {
        scrollbar-width: none;
      }
      /* As on a phone, covered screens and inactive tabs are hidden but keep their size. At zero
         size, a list renders every row. */
      [style*='display: none'][aria-hidden='true'],
      [style*='z-index: -1'] > [aria-hidden='true'] {
        display: flex !important;
        /* Not content-visibility: Chromium can fail to show the screen again. */
        visibility: hidden;
      }
      /* With a mouse, the app keeps a phone's width. */
      @media (min-width: 600px) and (not (pointer: coarse)) {
        #root {
          width: 410px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
