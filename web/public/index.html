<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <title>Travel Document Organizer</title>
    <meta name="description" content="Trips, tickets and alerts that work offline and stay on your device.">
    <meta name="color-scheme" content="light dark">
    <meta name="theme-color" content="#F2F3F5" media="(prefers-color-scheme: light)">
    <meta name="theme-color" content="#0D0E11" media="(prefers-color-scheme: dark)">
    <link rel="manifest" href="/manifest.webmanifest">
    <link rel="icon" href="/icons/icon-192.png">
    <link rel="apple-touch-icon" href="/icons/icon-192.png">
    <style>
      html, body, #root { height: 100%; margin: 0; overscroll-behavior: none; }
      body { overflow: hidden; background: light-dark(#f2f3f5, #0d0e11); }
      #root { display: flex; }
      /* The router hides the screens behind. Left without a layout, their lists would add rows of no height without end. */
      /* biome-ignore lint/complexity/noImportantStyles: it overrides an inline style */
      main [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; content-visibility: hidden; }
      /* Two tones show on any ground, and a ring drawn inwards is never clipped. */
      :focus-visible { outline: 2px solid light-dark(#15171c, #f3f4f6); outline-offset: -2px; }
      :focus-visible:not(input, textarea, [tabindex="-1"]) { box-shadow: inset 0 0 0 4px light-dark(#ffffff, #0d0e11); }
      h1:focus-visible { outline: none; }
      .picker-button { position: relative; display: grid; place-items: center; width: 44px; height: 44px; }
      .picker-button:active { opacity: 0.6; }
      .picker-button input { position: absolute; inset: 0; box-sizing: border-box; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
