/** Invented albums. `cover` is a key of covers.json; tracks are [title, durationSec]. */
export const DEMO_PHONE_ALBUMS = [
  {
    tags: {
      artist: 'Ines Calder',
      album: 'Upper Rooms',
      genre: 'Folk',
      date: 2021,
    },
    cover: 'stairs',
    tracks: [
      ['The Landing', 214],
      ['Borrowed Coat', 187],
      ['Attic Window', 252],
      ['Second Flight', 199],
      ['Leave the Light On', 276],
    ],
  },
  {
    tags: {
      artist: 'Ines Calder',
      album: 'Late Harvest',
      genre: 'Folk',
      date: 2024,
    },
    cover: 'fields',
    tracks: [
      ['Barley', 203],
      ['Long Acre', 241],
      ['Gleaning', 178],
      ['First Frost', 295],
    ],
  },
  {
    tags: {
      artist: 'Tomáš Hruby Trio',
      album: 'Felt & Wire',
      genre: 'Jazz',
      date: 2019,
    },
    cover: 'keys',
    sampleRateHz: 96000,
    bitDepth: 24,
    tracks: [
      ['Soft Pedal', 342],
      ['Waltz for a Tuner', 288],
      ['Eighty-Eight', 401],
      ['Lid Closed', 236],
    ],
  },
  {
    tags: {
      artist: 'Low Meridian',
      album: 'Slack Tide',
      genre: 'Ambient',
      date: 2023,
    },
    cover: 'water',
    sampleRateHz: 48000,
    bitDepth: 24,
    tracks: [
      ['Soundings', 384],
      ['Neap', 317],
      ['Harbour Wall at Five', 455],
    ],
  },
];
