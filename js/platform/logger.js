import {isConnectionError} from '../api/ApiError';

const LOG_KEY = 'entries';
const MAX_ENTRY_COUNT = 100;
const MAX_FRAME_COUNT = 8;
const IDENTIFIER_PATTERN = /^\w{1,40}$/;
const FRAME_PATTERN = /^\s+at ([\w$.<> ]+) \(.*:(\d+:\d+)\)$/gm;

/** Lists the name, code and HTTP status of `error` and of its causes. A message can quote a record, so it is omitted. */
function describeError(error) {
  const identifiers = [error?.name, error?.code, error?.status].filter(value => IDENTIFIER_PATTERN.test(value ?? ''));
  const description = identifiers.join(' ') || 'unknown';
  return error?.cause ? `${description}, caused by ${describeError(error.cause)}` : description;
}

/** Lists the function and position of each stack frame, without the message and without file paths. */
function listStackFrames(error) {
  const stack = String(error?.stack).replace(error?.message, '');
  return [...stack.matchAll(FRAME_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, name, position]) => `${name} ${position}`);
}

/** An entry that repeats an earlier one replaces it, so that a retried failure does not evict the other entries. */
function appendEntry(entries, entry) {
  const earlierEntry = entries.find(({summary}) => summary === entry.summary);
  const otherEntries = entries.filter(otherEntry => otherEntry !== earlierEntry);
  return [...otherEntries, {...entry, count: (earlierEntry?.count ?? 0) + 1}].slice(-MAX_ENTRY_COUNT);
}

function formatEntry({time, summary, count, frames}) {
  return [`${time} ${summary} (count: ${count})`, ...frames.map(frame => `  at ${frame}`)].join('\n');
}

/**
 * The error log. It stays on the device and holds no record content.
 *
 * @param {{getMany: Function, setMany: Function}} storage A database of its own, which outlives every account.
 */
export function createLogger(storage) {
  let unsavedEntries = [];
  let lastSave = Promise.resolve();

  async function readSavedEntries() {
    const values = await storage.getMany([LOG_KEY]);
    return JSON.parse(values[LOG_KEY]) ?? [];
  }

  async function saveEntries() {
    const newEntries = unsavedEntries;
    const entries = newEntries.reduce(appendEntry, await readSavedEntries());
    await storage.setMany({[LOG_KEY]: JSON.stringify(entries)});
    unsavedEntries = unsavedEntries.filter(entry => !newEntries.includes(entry));
  }

  return {
    /**
     * Ignores a connection error, because being offline is a normal state.
     *
     * @param {string} operation A constant such as 'upload photo'. It must not contain record content.
     * @param {unknown} error
     * @returns {Promise<void>} Never rejects. After a storage failure the entry is saved with the next one.
     */
    async logError(operation, error) {
      if (isConnectionError(error)) {
        return;
      }
      const summary = `${operation}: ${describeError(error)}`;
      const entry = {time: new Date().toISOString(), summary, frames: listStackFrames(error)};
      unsavedEntries = [...unsavedEntries, entry].slice(-MAX_ENTRY_COUNT);
      lastSave = Promise.allSettled([lastSave.then(saveEntries)]);
      await lastSave;
    },

    /** @returns {Promise<string>} The entries as text, oldest first. It is empty when nothing was logged. */
    async readLog() {
      await lastSave;
      const savedEntries = await readSavedEntries();
      return unsavedEntries.reduce(appendEntry, savedEntries).map(formatEntry).join('\n');
    },
  };
}
