// Invented artists and recordings. A track is `[title, duration, tags]`, and
// `cover` names a file in covers/.

const HI_RES_96 = { sampleRateHz: 96000, bitDepth: 24 };
const HI_RES_192 = { sampleRateHz: 192000, bitDepth: 24 };
const MP3 = { mimeType: 'audio/mpeg', bitDepth: null };

export const MAIN_ALBUMS = [
  {
    album: 'Slow Water Atlas',
    artist: 'Ines Marlowe Trio',
    genre: 'Jazz',
    year: 2021,
    cover: 'water',
    ...HI_RES_192,
    tracks: [
      ['Low Tide Overture', '4:52'],
      ['Lanterns on the Estuary', '6:16'],
      ['Salt Meadow', '5:08'],
      ['A Map of Small Rivers', '7:21'],
      ['Ferryman’s Waltz', '4:39'],
      ['Paper Kites', '5:44'],
      ['Heron at Dusk', '6:02'],
      ['Slack Water', '5:58'],
    ],
  },
  {
    album: 'Afternoon Rooms',
    artist: 'Odile Varenne',
    genre: 'Folk',
    year: 2019,
    cover: 'arches',
    tracks: [
      ['Shutters Half Open', '4:12'],
      ['Rue des Tilleuls', '3:28'],
      ['The Blue Kettle', '3:51'],
      ['Letters to Léonie', '4:40'],
      ['Four O’Clock Light', '3:17'],
      ['Après la pluie', '5:03'],
    ],
  },
  {
    album: 'Altitude Studies',
    artist: 'Kestrel Parade',
    genre: 'Electronic',
    year: 2023,
    cover: 'contours',
    ...HI_RES_96,
    codec: 'MQA',
    tracks: [
      ['Base Camp', '3:44'],
      ['Above the Tree Line', '5:48'],
      ['Contour Interval', '6:31'],
      ['Thin Air', '4:55'],
      ['Descent by Headlamp', '8:09'],
    ],
  },
  {
    album: 'Ballads at Nine',
    artist: 'Teo Brandvold',
    genre: 'Jazz',
    year: 1975,
    cover: 'keys',
    tracks: [
      ['Doors at Eight', '4:05'],
      ['Second Set', '6:12'],
      ['Last Tram Home', '5:31'],
      ['Coat Check Blues', '4:47'],
      ['For Marit', '3:58'],
      ['Chairs on the Tables', '5:20'],
    ],
  },
  {
    album: 'Birch and Ember',
    artist: 'The Lowland Choir',
    genre: 'Choral',
    year: 2017,
    cover: 'hills',
    ...HI_RES_96,
    tracks: [
      ['First Frost', '4:26'],
      ['The Drovers’ Road', '3:49'],
      ['Ember Days', '5:14'],
      ['Lullaby for a Long Night', '4:02'],
      ['Thaw', '6:37'],
    ],
  },
  {
    album: 'Carrier Signal',
    artist: 'Nuvola Park',
    genre: 'Electronic',
    year: 2022,
    cover: 'dots',
    ...MP3,
    tracks: [
      ['Test Card', '2:41'],
      ['Long Wave Lullaby', '3:57'],
      ['007', '3:07'],
      ['1989', '4:19'],
      ['Static & Sparks', '4:33'],
    ],
  },
  {
    album: 'Cello Suites in Amber',
    artist: 'Hanne Solvik',
    composer: 'Matthias Aurel Lindqvist',
    genre: 'Classical',
    year: 2020,
    cover: 'fields',
    ...HI_RES_96,
    tracks: [
      ['Prelude in Grey', '3:41', { discNumber: 1 }],
      ['Sarabande in Amber', '7:03', { discNumber: 1 }],
      ['Two Minuets', '4:18', { discNumber: 1 }],
      ['Northern Gigue', '2:56', { discNumber: 1 }],
      ['Prelude in Ochre', '4:24', { discNumber: 2, trackNumber: 1 }],
      ['Slow Allemande', '6:10', { discNumber: 2, trackNumber: 2 }],
      ['Bourrée for a Cold Hall', '3:33', { discNumber: 2, trackNumber: 3 }],
    ],
  },
  {
    album: 'Dark Harbour',
    artist: 'Mirel Okonde',
    genre: 'Ambient',
    year: 2024,
    cover: 'eclipse',
    sampleRateHz: 48000,
    bitDepth: 24,
    tracks: [
      ['Breakwater', '7:45'],
      ['Fog Signal', '9:12'],
      ['Container Lights', '6:28'],
      ['Night Crossing', '14:03'],
    ],
  },
  {
    album: 'Field Notes',
    artist: 'Wren Halloway',
    genre: 'Folk',
    year: 2018,
    cover: 'stems',
    tracks: [
      ['Foxglove', '3:35'],
      ['Hedgerow Hymn', '4:08'],
      ['Nettle Tea', '2:52'],
      ['What the Orchard Keeps', '4:44'],
      ['Seed Packet', '3:13'],
    ],
  },
  {
    album:
      'Symphony No. 4 in E-flat major, Op. 61 “The Lighthouse Keeper” (Live at the Harbour Hall)',
    artist: 'North Sound Philharmonic Orchestra, Agnieszka Wróblewska-Thorne',
    composer: 'Éloïse Březinová',
    genre: 'Classical',
    year: 2016,
    cover: 'rings',
    sampleRateHz: 88200,
    bitDepth: 24,
    tracks: [
      [
        'Symphony No. 4 in E-flat major, Op. 61: I. Adagio misterioso – Allegro con fuoco',
        '16:42',
      ],
      [
        'Symphony No. 4 in E-flat major, Op. 61: II. Andante cantabile, con alcuna licenza',
        '12:18',
      ],
      [
        'Symphony No. 4 in E-flat major, Op. 61: III. Scherzo. Molto vivace – Trio. Poco meno mosso',
        '8:55',
      ],
      [
        'Symphony No. 4 in E-flat major, Op. 61: IV. Finale. Largo – Allegro maestoso – Presto',
        '19:07',
      ],
    ],
  },
  {
    album: '白い階段',
    artist: '青木ミナト',
    genre: 'Pop',
    year: 1984,
    cover: 'stairs',
    tracks: [
      ['午後の階段', '4:21'],
      ['海沿いの電車', '3:54'],
      ['真夜中のプール', '5:02'],
      ['さよなら八月', '4:36'],
    ],
  },
  {
    album: 'Postcards: A Label Sampler',
    albumArtist: 'Various Artists',
    genre: 'World',
    year: 2015,
    cover: 'tiles',
    tracks: [
      ['Зимний вокзал', '3:47', { artist: 'Вера Лунина' }],
      ['Το μπλε καΐκι', '4:15', { artist: 'Νεφέλη Αργυρού' }],
      ['ليل المدينة', '5:26', { artist: 'ثلاثي الميناء' }],
      ['새벽 산책', '3:22', { artist: '윤하늘' }],
      ['Þoka á heiðinni', '4:49', { artist: 'Sólrún Ægisdóttir' }],
    ],
  },
  {
    album: 'Rehearsal Tapes',
    artist: 'Ines Marlowe Trio',
    genre: 'Jazz',
    year: null,
    ...MP3,
    tracks: [
      ['Salt Meadow (take 2)', '5:37'],
      ['Untitled in F', '3:09'],
      ['Soundcheck', '0:48'],
    ],
  },
];

export const STUDY_ALBUMS = [
  {
    album: 'Dark Harbour (Night Versions)',
    artist: 'Mirel Okonde',
    genre: 'Ambient',
    year: 2025,
    cover: 'eclipse',
    tracks: [
      ['Pilot Lights', '5:17'],
      ['Mooring', '6:40'],
      ['Low Beacon', '4:58'],
    ],
  },
  {
    album: 'Noon Terrace',
    artist: 'Casa Alba',
    genre: 'Latin',
    year: 2012,
    cover: 'stairs',
    tracks: [
      ['Escalera', '3:26'],
      ['Sombra corta', '4:11'],
      ['Siesta', '5:05'],
      ['La puerta azul', '3:39'],
    ],
  },
  {
    album: 'Speaker Test Tones',
    artist: 'Bench Audio',
    genre: 'Reference',
    year: 2010,
    cover: 'rings',
    mimeType: 'audio/wav',
    tracks: [
      ['Left Channel', '0:10'],
      ['Right Channel', '0:10'],
      ['Pink Noise', '0:15'],
      ['Bass Sweep', '0:20'],
    ],
  },
];

export const USB_ALBUM = {
  album: 'Spring recital',
  artist: 'Hanne Solvik',
  cover: 'fields',
  mimeType: 'audio/wav',
  sampleRateHz: 44100,
  bitDepth: 16,
  tracks: [
    ['Prelude in Grey', '3:41'],
    ['Sarabande in Amber', '7:03'],
    ['Two Minuets', '4:18'],
    ['Northern Gigue', '2:56'],
    ['The Swan Road', '3:12'],
    ['Little Berceuse', '2:27'],
    ['Goodnight Air', '1:58'],
  ],
};

export const DISC_ALBUM = {
  album: 'Courtyard Dances',
  artist: 'Ensemble Aubrel',
  genre: 'Classical',
  year: 2009,
  cover: 'tiles',
  tracks: [
    ['Entrance by the Fountain', '3:14'],
    ['Pavane for Blue Tiles', '5:02'],
    ['Orange Tree Galliard', '2:48'],
    ['Noon Shadows', '4:36'],
    ['The Cistern', '6:11'],
    ['Round for Three Doors', '3:27'],
    ['Swifts', '2:19'],
    ['Closing the Gate', '4:53'],
  ],
};

export const STREAMING_ALBUM = {
  album: 'Open Circuit',
  artist: 'Nuvola Park',
  cover: 'dots',
  tracks: [
    ['Morning Frequency', '3:48'],
    ['Relay', '4:22'],
    ['Afterglow FM', '5:06'],
  ],
};
