import { decodePage, serializePage } from './pageFormat';
import { createTaskQueue } from './scheduling';

const CACHE_FORMAT_VERSION = 1;
const RECORDS_PER_PAGE = 200;

/** In UTF-16 units. At most 800 KB once stored; Android cannot read a row above about 2 MB. */
const MAX_PAGE_LENGTH = 200_000;

/**
 * Persists one collection as numbered pages plus a manifest that holds the listener's cursor. A record
 * stays on its page, so an edit rewrites one page. `getDocuments(recordId)` supplies the page content.
 */
export function createPageStore(localStore, collection, getDocuments) {
  const manifestName = `cache/${collection}/manifest`;
  const pageNamePrefix = `cache/${collection}/page/`;
  const pages = [];
  const pagesByRecordId = new Map();
  const enqueueWrite = createTaskQueue();
  let storedManifest = null;

  function appendPage(recordIds, isDirty) {
    const page = { name: pageNamePrefix + pages.length, recordIds, isDirty };
    pages.push(page);
    for (const recordId of recordIds) pagesByRecordId.set(recordId, page);
    return page;
  }

  function assignPage(recordId) {
    const lastPage = pages[pages.length - 1];
    if (!lastPage || lastPage.recordIds.length >= RECORDS_PER_PAGE) return appendPage([recordId], true);
    lastPage.recordIds.push(recordId);
    pagesByRecordId.set(recordId, lastPage);
    return lastPage;
  }

  async function removeManifest() {
    await localStore.removeValues([manifestName]);
    storedManifest = null;
  }

  async function writePage(page) {
    const text = serializePage(page.recordIds.flatMap(getDocuments));
    if (text.length > MAX_PAGE_LENGTH && page.recordIds.length > 1) {
      // A split rewrites two pages. Without a manifest, an interrupted split is discarded on load.
      await removeManifest();
      appendPage(page.recordIds.splice(Math.ceil(page.recordIds.length / 2)), true);
      await writePage(page);
      return;
    }

    page.isDirty = false;
    try {
      await localStore.writeText(page.name, text);
    } catch (error) {
      page.isDirty = true;
      throw error;
    }
  }

  // The manifest goes last, so a stored cursor is never ahead of the stored pages.
  async function writeChanges(cursor) {
    // The manifest of a cache that failed to load must not describe the pages that replace it.
    if (!storedManifest) await removeManifest();
    for (const page of pages) {
      if (page.isDirty) await writePage(page);
    }
    if (storedManifest?.cursor === cursor && storedManifest.pageCount === pages.length) return;

    const manifest = { formatVersion: CACHE_FORMAT_VERSION, cursor, pageCount: pages.length };
    await localStore.writeText(manifestName, JSON.stringify(manifest));
    storedManifest = manifest;
  }

  return {
    /**
     * Resolves with `{ cursor, documents }`, or with null if any part is missing, corrupt or in another
     * format. In that case the next flush replaces what is stored.
     */
    async load() {
      const manifest = await localStore.readJson(manifestName);
      if (manifest?.formatVersion !== CACHE_FORMAT_VERSION) return null;

      const documentPages = [];
      for (let index = 0; index < manifest.pageCount; index += 1) {
        const page = await localStore.readJson(pageNamePrefix + index);
        if (!page) return null;
        documentPages.push(decodePage(page, collection));
      }

      for (const documents of documentPages) {
        appendPage([...new Set(documents.map((document) => document.recordId))], false);
      }
      storedManifest = manifest;
      return { cursor: manifest.cursor, documents: documentPages.flat() };
    },

    markDirty(recordId) {
      const page = pagesByRecordId.get(recordId) ?? assignPage(recordId);
      page.isDirty = true;
    },

    flush: (cursor) => enqueueWrite(() => writeChanges(cursor)),
  };
}
