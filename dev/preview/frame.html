<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Faceplate preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 0;
        padding: 20px;
        background: #cdc1ae;
        color: #2a221c;
        font:
          14px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 40px);
        border: 0;
        border-radius: 32px;
        box-shadow: 0 20px 60px #0004;
      }
      body:has(#tablet:checked) iframe {
        width: 1100px;
      }
      aside {
        width: 320px;
        max-height: calc(100vh - 40px);
        overflow-y: auto;
      }
      aside > label {
        display: block;
        margin-bottom: 12px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0e0c0a;
          color: #f0e8dc;
          color-scheme: dark;
        }
      }
    </style>
  </head>
  <body>
    <iframe src="/app" title="Faceplate"></iframe>
    <aside>
      <label><input id="tablet" type="checkbox" /> Tablet width</label>
      <div id="panel"></div>
    </aside>
  </body>
</html>
