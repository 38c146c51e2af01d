/**
 * A table that is held in memory and stored in pages, so that a launch reads few keys and a write rewrites few rows. A
 * row stays on its page, and a new row joins the last one.
 *
 * @param {number} pageSize
 * @param {Array<Array<[string, *]> | undefined>} storedPages The `[id, row]` pairs of each page.
 */
export function createPagedTable(pageSize, storedPages) {
  let pages = storedPages.map(storedPage => new Map(storedPage));
  const pageIndexesById = new Map();
  pages.forEach((page, pageIndex) => page.forEach((_, id) => pageIndexesById.set(id, pageIndex)));

  function findPageWithRoom(nextPages) {
    if (nextPages.length === 0 || nextPages.at(-1).size >= pageSize) {
      nextPages.push(new Map());
    }
    return nextPages.length - 1;
  }

  /**
   * Works out the pages that `writes` change. The table itself changes only with `commit`.
   *
   * @param {Map<string, *>} writes Rows by id. An undefined row is removed.
   * @returns {{changedPages: Map<number, Map<string, *>>, pageCount: number, commit: () => void}}
   */
  function stageWrites(writes) {
    const nextPages = pages.slice();
    const changedPages = new Map();
    writes.forEach((row, id) => {
      const pageIndex = pageIndexesById.get(id) ?? findPageWithRoom(nextPages);
      const page = changedPages.get(pageIndex) ?? new Map(nextPages[pageIndex]);
      if (row === undefined) {
        page.delete(id);
      } else {
        page.set(id, row);
      }
      nextPages[pageIndex] = page;
      changedPages.set(pageIndex, page);
    });
    while (nextPages.at(-1)?.size === 0) {
      nextPages.pop();
    }

    function commit() {
      pages = nextPages;
      writes.forEach((_, id) => pageIndexesById.delete(id));
      changedPages.forEach((page, pageIndex) => page.forEach((_, id) => pageIndexesById.set(id, pageIndex)));
    }

    return {changedPages, pageCount: nextPages.length, commit};
  }

  return {
    getRow: id => pages[pageIndexesById.get(id)]?.get(id),
    getRowCount: () => pageIndexesById.size,
    /** In the order of insertion, like `listRows`. */
    listIds: () => pages.flatMap(page => Array.from(page.keys())),
    listRows: () => pages.flatMap(page => Array.from(page.values())),
    stageWrites,
  };
}
