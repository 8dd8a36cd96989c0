<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Furrow</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main id="app"></main>
    <div id="tools"></div>
    <script type="module" src="./boot.ts"></script>
  </body>
</html>
