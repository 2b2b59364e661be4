<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Zeroward</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone-frame.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="camera-cutout"></div>
    <div id="home-indicator"></div>
    <dialog id="share-sheet" aria-label="Share sheet">
      <strong>A phone would share:</strong>
      <p></p>
      <form method="dialog"><button>Close share sheet</button></form>
    </dialog>
    <script>
      // react-native-web reads the window's dimensions here. The app's window is the phone frame.
      Object.defineProperties(visualViewport, {
        width: { get: () => document.body.clientWidth },
        height: { get: () => document.body.clientHeight },
      });
    </script>
  </body>
</html>
