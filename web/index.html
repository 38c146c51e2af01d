<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Lashfolio</title>
    <style>
      /* React Navigation scrolls the page instead of a screen's content when the app is the size of the body. */
      #root {
        position: fixed;
        inset: 0;
        display: flex;
        overflow: clip;
        user-select: none;
      }

      /* The app draws its own focus ring around a field. */
      input,
      textarea {
        outline: none;
      }

      /* A multiline field grows with its text, as on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
