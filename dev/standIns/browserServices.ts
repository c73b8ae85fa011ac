import { TextInput } from 'react-native';
import { acquireWakeLock } from '@/platform/keepAwake';
import { sqliteDatabaseStore } from '@/platform/sqliteDatabaseStore';
import type { PlatformServices, TokenStore } from '@/platform/types';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserNotifications } from './browserNotifications';
import { browserPhotoPicker } from './browserPhotoPicker';
import { fakeBilling } from './fakeBilling';
import { requestChoice } from './StandInDialogHost';

/** Playwright sets this key to the address of its own server. */
const API_URL_KEY = 'spoonlet.apiUrl';
const DEFAULT_FONT_SIZE = 16;

/** Removes the browser's focus outline and Tailwind's gray for empty inputs. A phone has neither. */
const INPUT_STYLES = `<style>
  input, textarea { outline: 0 }
  :is(input, textarea):placeholder-shown { color: var(--color-muted) }
</style>`;

function downloadFile(fileName: string, mimeType: string, text: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
}

function createLocalStorageStore(key: string): TokenStore {
  return {
    get: async () => localStorage.getItem(key),
    set: async (value) => localStorage.setItem(key, value),
    clear: async () => localStorage.removeItem(key),
  };
}

export function createBrowserServices(apiPort: string): PlatformServices {
  // The keyboard handling of sheets and scroll views calls this method, which react-native-web lacks.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });
  document.head.insertAdjacentHTML('beforeend', INPUT_STYLES);

  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:${apiPort}`,
    tokenStore: createLocalStorageStore('spoonlet.session'),
    endedSessionStore: createLocalStorageStore('spoonlet.endedSessions'),
    databaseStore: sqliteDatabaseStore,
    billing: fakeBilling,
    notifications: browserNotifications,
    documentSharing: {
      sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, 'text/html', html),
      shareCsv: async (fileName, csv) => downloadFile(fileName, 'text/csv', csv),
      shareText: async (text) => downloadFile('shared.txt', 'text/plain', text),
      deleteExports: () => {},
    },
    photoPicker: browserPhotoPicker,
    filePicker: browserFilePicker,
    systemSettings: {
      async openAppSettings() {
        await requestChoice('System settings', 'A phone opens Spoonlet’s settings here.', ['Done']);
      },
      getFontScale: () =>
        parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE,
    },
    acquireWakeLock,
    backHandler: {
      addEventListener: () => ({ remove: () => {} }),
    },
    screenReader: { sendAccessibilityEvent: () => {} },
    DateTimePicker: BrowserDateTimePicker,
  };
}
