<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Homestretch</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/datePicker.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: clip;
      }

      #root {
        display: flex;
        flex-direction: column;
      }

      * {
        scrollbar-width: none;
      }

      input:focus,
      textarea:focus {
        outline: none;
      }

      /* native-stack hides a covered screen with display: none, which resets a FlashList. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* A page cannot set env(), so this pads the element that safe-area-context measures. */
      body > [style*='safe-area-inset'] {
        padding: var(--safe-area-insets, 0) !important;
      }
      /* A phone's scroll view does not adjust its offset when content above the viewport changes. */
      * {
        overflow-anchor: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script
      src="/bundle.js"
      onerror="
        document.body.textContent = 'The build failed. The terminal shows the error.'
      "></script>
  </body>
</html>
