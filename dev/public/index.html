<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Vitrine</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
        height: 100dvh;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
