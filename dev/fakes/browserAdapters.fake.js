import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const TOKENS_KEY = 'dev:tokens';

const tokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
  saveTokens: async tokens => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};

function clickLink(attributes) {
  Object.assign(document.createElement('a'), attributes).click();
}

/** The fakes that need a browser. AsyncStorage keeps its databases in IndexedDB, and sharing a file downloads it. */
export const browserAdapters = {
  clipboard: {copyText: text => navigator.clipboard.writeText(text)},
  createStorage: createAsyncStorage,
  listDatabaseNames: async () => (await indexedDB.databases()).map(({name}) => name),
  tokenStorage,
  linking: {
    openUrl: async url => clickLink({href: url, target: '_blank'}),
    async openSettings() {},
  },
  share: {
    shareFile: async ({uri, fileName}) => clickLink({href: uri, download: fileName}),
    shareText: async text => clickLink({href: `data:,${encodeURIComponent(text)}`, download: 'shared.txt'}),
    async deleteSharedFiles() {},
  },
};
