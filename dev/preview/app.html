<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Faceplate</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: HankenGrotesk-Regular;
        src: url(/assets/fonts/HankenGrotesk-Regular.ttf);
      }
      @font-face {
        font-family: HankenGrotesk-Medium;
        src: url(/assets/fonts/HankenGrotesk-Medium.ttf);
      }
      @font-face {
        font-family: HankenGrotesk-SemiBold;
        src: url(/assets/fonts/HankenGrotesk-SemiBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input:focus {
        outline: none;
      }
      [data-scaled-text] {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }
      /* A stack screen under display: none has no size, so FlashList would
         render every row and lose its scroll position. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const isDev = new URLSearchParams(location.search).get('dev') !== 'false';
      const script = document.createElement('script');
      script.src = `/dev/preview/index.bundle?platform=web&dev=${isDev}&minify=false`;
      document.body.append(script);
    </script>
  </body>
</html>
