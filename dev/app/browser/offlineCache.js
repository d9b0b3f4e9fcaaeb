const STORAGE_KEY = "kawo.offlineCache";
const MAX_ENTRY_COUNT = 200;

export const offlineCache = {
  async readEntries(userId) {
    return readAllEntries()
      .filter((entry) => entry.userId === userId)
      .map(({ key, value }) => ({ key, value }));
  },
  async writeEntry(userId, key, value) {
    const otherEntries = readAllEntries().filter((entry) => entry.userId !== userId || entry.key !== key);
    const entries = [...otherEntries, { userId, key, value }];
    window.sessionStorage.setItem(STORAGE_KEY, JSON.stringify(entries.slice(-MAX_ENTRY_COUNT)));
  },
  async clear() {
    window.sessionStorage.removeItem(STORAGE_KEY);
  },
};

function readAllEntries() {
  return JSON.parse(window.sessionStorage.getItem(STORAGE_KEY) ?? "[]");
}
