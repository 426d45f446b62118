const { startPreviewServer } = require('./previewServer');

const port = Number(process.env.PORT ?? 8090);

console.log('Building the preview. The first build takes about a minute.');
startPreviewServer({ port }).then(
  ({ url }) => console.log(`Faceplate is running at ${url}`),
  error => {
    console.error(error.message);
    process.exit(1);
  },
);
