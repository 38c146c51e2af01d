<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Lashfolio</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: clip;
        min-width: 0;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
