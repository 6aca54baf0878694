<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Keepstick</title>
    <link rel="icon" href="data:," />
  </head>
  <body style="padding-top: 40vh; background: white; font: 16px system-ui; text-align: center">
    <p>Keepstick is open in another tab.</p>
    <a href="/">Use this tab</a>
  </body>
</html>
