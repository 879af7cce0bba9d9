<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>Roundwork</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
        background: light-dark(#e5e5ea, #1c1c1e);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* react-native-web outlines a modal's backdrop, and ignores thumbColor while a switch is on. */
      [tabindex='-1'] {
        outline: none;
      }
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
      /* A covered screen keeps its layout, as on a phone. Otherwise its list measures rows as 0 and mounts all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
        opacity: 0;
      }
      /* With a mouse, show a phone-width column. The transform confines fixed-position modals to it. */
      @media (pointer: fine) {
        html body {
          max-width: 430px;
          margin: 0 auto;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
