<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Homestretch</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 600;
        src: url('/fonts/Inter-SemiBold.ttf');
      }

      body {
        display: flex;
        flex-wrap: wrap;
        place-content: center;
        align-items: center;
        gap: 24px;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 16px;
        background: light-dark(#dedee9, #24243f);
      }

      #phone {
        position: relative;
        flex: none;
        width: 390px;
        height: 844px;
        overflow: clip;
        border: 10px solid #050509;
        border-radius: 56px;
        box-shadow: 0 20px 60px rgb(0 0 0 / 30%);
      }

      #phone.landscape {
        width: 844px;
        height: 390px;
      }

      iframe {
        display: block;
        width: 100%;
        height: 100%;
        border: 0;
      }

      #notch,
      #home-indicator {
        position: absolute;
        margin: auto;
        pointer-events: none;
      }

      #notch {
        inset: 0 0 auto;
        width: 160px;
        height: 32px;
        border-radius: 0 0 20px 20px;
        background: #050509;
      }

      .landscape #notch {
        inset: 0 auto 0 0;
        width: 32px;
        height: 160px;
        border-radius: 0 20px 20px 0;
      }

      #home-indicator {
        inset: auto 0 8px;
        width: 134px;
        height: 5px;
        border-radius: 3px;
        background: #80808c;
      }

      #rotate {
        min-height: 44px;
        padding: 0 24px;
        border: 0;
        border-radius: 22px;
        background: light-dark(#0a0963, #c7ff70);
        color: light-dark(#c7ff70, #0a0963);
        font: 600 14px Inter;
        cursor: pointer;
      }

      #rotate:active {
        opacity: 0.7;
      }
    </style>
  </head>
  <body>
    <div id="phone">
      <iframe title="Homestretch"></iframe>
      <div id="notch"></div>
      <div id="home-indicator"></div>
    </div>
    <button id="rotate" type="button">Rotate</button>
    <script type="module">
      const PORTRAIT_INSETS = '47,0,34,0';
      const LANDSCAPE_INSETS = '0,47,21,47';

      const phone = document.getElementById('phone');
      const frame = document.querySelector('iframe');

      function sendInsets() {
        const insets = phone.classList.contains('landscape') ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
        frame.contentWindow.postMessage({insets}, location.origin);
      }

      document.getElementById('rotate').addEventListener('click', () => {
        phone.classList.toggle('landscape');
        sendInsets();
      });
      // A rotation can precede the load, when the app has no message listener yet.
      frame.addEventListener('load', sendInsets);

      const query = new URLSearchParams(location.search);
      query.set('insets', PORTRAIT_INSETS);
      frame.src = `/?${query}`;
    </script>
  </body>
</html>
