export const scenes = [
  {
    name: 'about',
    async run({ start, navigate, getText }) {
      await start();
      await navigate('About');
      await getText('Private').waitFor();
    },
  },
];
