import fs from 'fs';
import path from 'path';
import { readText } from '../../fakes/upnp/xml';
import { TEST_INTERFACE } from './testAddress';

/**
 * @typedef {object} ProgramDefinition
 * @property {string} name The friendly name that it announces.
 * @property {number} port
 * @property {(settings: object) => string[]} configure Writes its configuration and returns its command.
 * @property {(settings: object) => string} getDescriptionPath
 * @property {string} [readyLogText] Logged once it is ready, if it answers requests earlier.
 * @property {string[]} [allTracksPath] Of a server: the container that lists every track.
 * @property {string} [databasePath] Of a server: relative to its state directory.
 */

const createUuid = index => `00000000-0000-4000-8000-00000000000${index}`;

function writeConfiguration({ stateDirectory }, fileName, lines) {
  const filePath = path.join(stateDirectory, fileName);
  fs.writeFileSync(filePath, `${lines.join('\n')}\n`);
  return filePath;
}

function configureMinidlna(settings) {
  const { stateDirectory, mediaDirectory, name, port } = settings;
  const configurationPath = writeConfiguration(settings, 'minidlna.conf', [
    `friendly_name=${name}`,
    `uuid=${createUuid(1)}`,
    `network_interface=${TEST_INTERFACE}`,
    `port=${port}`,
    `media_dir=A,${mediaDirectory}`,
    `db_dir=${stateDirectory}/database`,
    `log_dir=${stateDirectory}`,
    'inotify=yes',
  ]);
  const pidPath = path.join(stateDirectory, 'minidlna.pid');
  fs.rmSync(pidPath, { force: true });
  return ['minidlnad', '-S', '-f', configurationPath, '-P', pidPath];
}

function configureGerbera(settings) {
  const { stateDirectory, mediaDirectory, name, port } = settings;
  const home = path.join(stateDirectory, 'database');
  fs.mkdirSync(home, { recursive: true });
  const configurationPath = writeConfiguration(settings, 'gerbera.xml', [
    '<config version="2" xmlns="http://mediatomb.cc/config/2">',
    `<server><name>${name}</name><udn>uuid:${createUuid(2)}</udn>`,
    `<interface>${TEST_INTERFACE}</interface><port>${port}</port>`,
    `<home>${home}</home><webroot>/usr/share/gerbera/web</webroot><ui enabled="no"/>`,
    '<storage><sqlite3 enabled="yes"><database-file>gerbera.db</database-file></sqlite3></storage>',
    '</server>',
    '<import><scripting><virtual-layout type="builtin"/></scripting><mappings>',
    '<extension-mimetype><map from="flac" to="audio/x-flac"/></extension-mimetype>',
    '<mimetype-upnpclass><map from="audio/*" to="object.item.audioItem.musicTrack"/></mimetype-upnpclass>',
    '<mimetype-contenttype><treat mimetype="audio/x-flac" as="flac"/></mimetype-contenttype>',
    '</mappings></import></config>',
  ]);
  return ['gerbera', '-c', configurationPath, '-a', mediaDirectory];
}

function configureGmediarender({ name, port, audioSink }) {
  return [
    'gmediarender',
    `--friendly-name=${name}`,
    `--uuid=${createUuid(3)}`,
    `--interface-name=${TEST_INTERFACE}`,
    `--port=${port}`,
    `--gstout-audiopipe=${audioSink}`,
    '--gstout-videosink=fakesink',
    '--logfile=stdout',
  ];
}

/** Runs Rygel with one plugin, so that its server and renderer stop separately. */
function defineRygel(pluginName, getPluginLines) {
  return {
    configure(settings) {
      writeConfiguration(settings, 'rygel.conf', [
        '[general]',
        `interface=${TEST_INTERFACE}`,
        `port=${settings.port}`,
        `allow-upload=${settings.allowsUpload}`,
        'ipv6=false',
        'enable-transcoding=false',
        'media-engine=librygel-media-engine-simple.so',
        ...['MediaExport', 'Playbin']
          .filter(name => name !== pluginName)
          .flatMap(name => [`[${name}]`, 'enabled=false']),
        `[${pluginName}]`,
        'enabled=true',
        `title=${settings.name}`,
        ...getPluginLines(settings),
      ]);
      return ['dbus-run-session', '--', 'rygel'];
    },
    getDescriptionPath({ stateDirectory }) {
      const filePath = path.join(stateDirectory, 'Rygel', `${pluginName}.xml`);
      const udn = readText(fs.readFileSync(filePath, 'utf8'), 'UDN');
      return `/${udn.replace('uuid:', '')}.xml`;
    },
  };
}

/** @type {Record<string, ProgramDefinition>} */
export const PROGRAM_DEFINITIONS = {
  minidlna: {
    name: 'MiniDLNA',
    port: 8200,
    configure: configureMinidlna,
    getDescriptionPath: () => '/rootDesc.xml',
    allTracksPath: ['Music', 'All Music'],
    databasePath: 'database',
  },
  gerbera: {
    name: 'Gerbera',
    port: 49500,
    configure: configureGerbera,
    getDescriptionPath: () => '/description.xml',
    allTracksPath: ['Audio', 'All Audio'],
    databasePath: 'database',
  },
  rygelServer: {
    name: 'Rygel server',
    port: 49600,
    ...defineRygel('MediaExport', ({ mediaDirectory }) => [
      `uris=${mediaDirectory}`,
    ]),
    allTracksPath: ['Music', 'All'],
    databasePath: 'cache',
  },
  gmediarender: {
    name: 'gmediarender',
    port: 49494,
    configure: configureGmediarender,
    getDescriptionPath: () => '/description.xml',
    // An action before this line can abort it with a failed assertion.
    readyLogText: 'Ready for rendering.',
  },
  rygel: {
    name: 'Rygel renderer',
    port: 49700,
    ...defineRygel('Playbin', ({ audioSink }) => [
      `audio-sink=${audioSink}`,
      'video-sink=fakesink',
    ]),
  },
};
