<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Evenfall preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./index.css" />
  </head>
  <body>
    <!-- The frame gives the app a phone-sized window, which modals and Dimensions need. -->
    <iframe
      id="phone"
      title="Evenfall"
      src="./phone.html"
      width="390"
      height="844"
    ></iframe>
    <aside id="panel" aria-label="Device controls"></aside>
  </body>
</html>
