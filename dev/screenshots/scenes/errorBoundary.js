export const scenes = [
  {
    name: 'error-boundary',
    async run({ startWithDevice, navigate, getText, consoleErrors }) {
      await startWithDevice();
      // Browse throws without its `container` parameter, and React logs that.
      await navigate('Browse');
      await getText('Something went wrong').waitFor();
      consoleErrors.length = 0;
    },
  },
];
