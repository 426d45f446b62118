async function openServer(preview, serverName = 'Attic server') {
  await preview.startWithDevice();
  await preview.tap('Network server', new RegExp(`^${serverName}`));
  await preview.page.getByRole('tab', { name: 'Album' }).waitFor();
}

async function openAlbum(preview, title = 'Slow Water Atlas') {
  await openServer(preview);
  await typeQuery(preview, title);
  await preview.getText(/^Tracks$/).waitFor();
  await preview.page.getByRole('button', { name: title }).first().click();
  await preview.getText(/ min$/).waitFor();
}

function selectSection(preview, name) {
  return preview.page.getByRole('tab', { name }).click();
}

function typeQuery(preview, query) {
  return preview.page.getByRole('searchbox').last().fill(query);
}

function setServerBehavior(preview, behavior) {
  return preview.evaluate(
    ({ demoNetwork }, value) =>
      demoNetwork.devices.musicServer.setBehavior(value),
    behavior,
  );
}

function createServerScene(name, behavior, text) {
  return {
    name,
    async run(preview) {
      await preview.startWithDevice();
      await preview.tap('Network server');
      await preview.getButton('Attic server, Online').waitFor();
      await setServerBehavior(preview, behavior);
      await preview.tap(/^Attic server/);
      await preview.getText(text).waitFor();
    },
  };
}

function createMediaScene(name, sourceName, text, prepare) {
  return {
    name,
    async run(preview) {
      await preview.startWithDevice('Studio', prepare);
      await preview.tap(new RegExp(`^${sourceName}$`));
      await preview.getText(text).waitFor();
    },
  };
}

async function openUsbDirectory(preview) {
  await preview.startWithDevice();
  await preview.tap(/^USB$/, /^Concerts/, /^Spring recital/);
  await preview.getText('Encores').waitFor();
}

async function searchEverywhere(preview, query, text) {
  await preview.startWithDevice();
  await preview.tap(/^Search$/);
  await typeQuery(preview, query);
  await preview.getText(text).waitFor();
}

export const scenes = [
  {
    name: 'servers',
    async run(preview) {
      await preview.startWithDevice();
      await preview.tap('Network server');
      await preview.getText('Study server').waitFor();
    },
  },
  {
    name: 'servers-empty',
    async run(preview) {
      await preview.startWithDevice('Living room', ({ demoNetwork }) => {
        const { musicServer, studyServer, archiveServer } = demoNetwork.devices;
        [musicServer, studyServer, archiveServer].forEach(
          demoNetwork.network.removeDevice,
        );
      });
      await preview.tap('Network server');
      await preview.getText('No servers found').waitFor();
    },
  },
  { name: 'browse-albums', run: openServer },
  {
    name: 'browse-albums-index',
    async run(preview) {
      await openServer(preview, 'Archive server');
      await preview.tap(/^Amber Arcade 1 Sessions/, 'Play all', /^Back$/);
      await preview.getButton(/^Now playing/).waitFor();
    },
  },
  {
    name: 'browse-artists',
    async run(preview) {
      await openServer(preview, 'Archive server');
      await selectSection(preview, 'Artist');
    },
  },
  {
    name: 'browse-artist',
    async run(preview) {
      await openServer(preview, 'Archive server');
      await selectSection(preview, 'Artist');
      await preview.tap(/^Amber Arcade 1 Ensemble/);
    },
  },
  {
    name: 'browse-album',
    async run(preview) {
      await openAlbum(preview);
      await preview.tap(/^Lanterns on the Estuary/);
    },
  },
  {
    name: 'browse-album-classical',
    run: preview => openAlbum(preview, 'Lighthouse Keeper'),
  },
  {
    name: 'browse-album-discs',
    run: preview => openAlbum(preview, 'Cello Suites in Amber'),
  },
  {
    name: 'browse-album-without-art',
    run: preview => openAlbum(preview, 'Rehearsal Tapes'),
  },
  {
    name: 'browse-album-actions',
    async run(preview) {
      await openAlbum(preview);
      await preview.tap('More actions for Slow Water Atlas');
    },
  },
  {
    name: 'browse-selection',
    async run(preview) {
      await openAlbum(preview);
      await preview.tap('More actions for Low Tide Overture', /^Select$/);
      await preview.page.getByRole('checkbox', { name: 'Salt Meadow' }).click();
    },
  },
  {
    name: 'browse-loading',
    async run(preview) {
      await preview.startWithDevice();
      await preview.tap('Network server');
      await preview.getButton('Attic server, Online').waitFor();
      await preview.evaluate(({ platform }) => {
        const { request } = platform.http;
        // Holds Browse open for as long as the pictures take.
        platform.http.request = options =>
          options.body?.includes('BrowseDirectChildren')
            ? new Promise(() => {})
            : request(options);
      });
      await preview.tap(/^Attic server/);
    },
  },
  createServerScene('browse-error', 'fault', 'Couldn’t load this'),
  createServerScene('browse-offline', 'offline', 'Can’t reach Attic server'),
  {
    name: 'browse-search',
    async run(preview) {
      await openServer(preview);
      await typeQuery(preview, 'marlowe');
      await preview.getText(/^Tracks$/).waitFor();
    },
  },
  {
    name: 'browse-filter',
    async run(preview) {
      await openServer(preview, 'Study server');
      await typeQuery(preview, 'noon');
      await preview.getText(/^Albums$/).waitFor();
    },
  },
  {
    name: 'browse-later-page-error',
    async run(preview) {
      await openServer(preview, 'Archive server');
      await preview.getText('1,284 albums').waitFor();
      await preview.evaluate(({ demoNetwork }) =>
        demoNetwork.devices.archiveServer.overrideAction('Browse', {
          faultCode: 501,
        }),
      );
      await preview.page.getByTestId('container-list').evaluate(list => {
        list.scrollTop = 4900;
      });
      await preview.getButton('Retry').waitFor();
    },
  },
  {
    name: 'browse-size-limit',
    async run(preview) {
      await preview.startWithDevice('Living room', ({ demoNetwork }) =>
        demoNetwork.devices.archiveServer.setOptions({
          getTotalMatches: count => (count > 1000 ? 214000 : count),
        }),
      );
      await preview.tap('Network server', /^Archive server/);
      await preview.getText('Showing the first').waitFor();
    },
  },
  {
    name: 'browse-moved',
    async run(preview) {
      await openAlbum(preview);
      await preview.evaluate(({ demoNetwork }) =>
        demoNetwork.devices.musicServer.rebuildDatabase(),
      );
      await preview.getText('This has moved').waitFor();
    },
  },
  {
    name: 'browse-album-selection',
    async run(preview) {
      await openServer(preview);
      await preview.getButton(/^Afternoon Rooms/).waitFor();
      await preview.tap('More actions for Albums', /^Select$/);
      await preview.page
        .getByRole('checkbox', { name: 'Afternoon Rooms' })
        .click();
    },
  },
  { name: 'browse-usb', run: openUsbDirectory },
  {
    name: 'browse-usb-actions',
    async run(preview) {
      await openUsbDirectory(preview);
      await preview.tap('More actions for Sarabande');
    },
  },
  {
    name: 'browse-empty',
    async run(preview) {
      await preview.startWithDevice();
      await preview.tap(/^USB$/, /^Voice memos/);
      await preview.getText('No music here').waitFor();
    },
  },
  createMediaScene(
    'browse-usb-missing',
    'USB',
    'No USB stick',
    ({ demoNetwork }) => demoNetwork.devices.studio.ejectUsbStick(),
  ),
  createMediaScene('browse-cd', 'CD', 'Play all'),
  createMediaScene('browse-cd-missing', 'CD', 'No disc', ({ demoNetwork }) =>
    demoNetwork.devices.studio.ejectDisc(),
  ),
  createMediaScene(
    'browse-cd-tray-open',
    'CD',
    'The tray is open',
    ({ demoNetwork }) => demoNetwork.devices.studio.setTrayOpen(true),
  ),
  {
    name: 'search-start',
    run: preview => searchEverywhere(preview, '', 'Search everywhere'),
  },
  {
    name: 'search-results',
    run: preview => searchEverywhere(preview, 'harbour', /^Tracks$/),
  },
  {
    name: 'search-empty',
    run: preview => searchEverywhere(preview, 'zither', 'Nothing found'),
  },
  {
    name: 'search-failure',
    async run(preview) {
      await searchEverywhere(preview, '', 'Search everywhere');
      await preview.evaluate(({ demoNetwork }) =>
        demoNetwork.devices.musicServer.overrideAction('Search', {
          faultCode: 501,
        }),
      );
      await typeQuery(preview, 'lantern');
      await preview.getText('Couldn’t search Attic server').waitFor();
    },
  },
  {
    name: 'recently-played',
    async run(preview) {
      await openServer(preview);
      for (const name of [/^Ballads/, /^Birch/, /^Altitude/, /^Afternoon/]) {
        await preview.tap(name, 'Play all');
        await preview.getButton(/^Pause$/).waitFor();
        await preview.page.waitForTimeout(1500);
        await preview.tap(/^Back$/);
      }
      await preview.evaluate(({ navigation }) =>
        navigation.navigate('Home', undefined, { pop: true }),
      );
      await preview.getText('Recently played').waitFor();
    },
  },
];
