const createAboutScene = (name, ...buttonNames) => ({
  name,
  async run({ startWithDevice, navigate, tap }) {
    await startWithDevice();
    await navigate('About');
    await tap(...buttonNames);
  },
});

export const scenes = [
  createAboutScene('about-summary'),
  createAboutScene('about-licences', 'Open-source licences'),
  createAboutScene('about-licence-text', 'Open-source licences', /^@babel/),
];
