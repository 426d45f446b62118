import { ImportScreen } from './jobs/ImportScreen';
import { RipScreen } from './jobs/RipScreen';
import { ServerSettingsScreen } from './ServerSettingsScreen';
import { ServerToolsScreen } from './ServerToolsScreen';
import { TagBrowserScreen } from './tags/TagBrowserScreen';
import { TagEditorScreen } from './tags/TagEditorScreen';
import { UsbAudioScreen } from './UsbAudioScreen';

export const serverToolsRoutes = {
  ServerTools: ServerToolsScreen,
  Rip: RipScreen,
  TagBrowser: TagBrowserScreen,
  TagEditor: TagEditorScreen,
  Import: ImportScreen,
  UsbAudio: UsbAudioScreen,
  ServerSettings: ServerSettingsScreen,
};
