<!doctype html>
<html lang="en-ZA">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="google-maps-api-key" content="__GOOGLE_MAPS_API_KEY__" />
    <link rel="icon" href="/src/console/components/mark.svg" />
    <!-- Google Maps copies the nonce of the first style element to the styles that it adds. -->
    <style>
      html {
        color-scheme: light;
      }
    </style>
    <title>Nawe Control Room</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/console/main.tsx"></script>
  </body>
</html>
