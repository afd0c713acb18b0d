<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Slipline</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #3a3a3f;
        display: flex;
        align-items: center;
        justify-content: center;
      }
      /* The transform makes the body the frame of modals too. */
      body {
        width: 100%;
        max-width: 430px;
        height: 100%;
        max-height: 932px;
        margin: 0;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
