/** @param {(html: string) => Promise<string>} [renderPdf] Resolves with the URI of a PDF of `html`. */
export function createFakePdfPrinter(renderPdf = async () => 'file:///cache/print.pdf') {
  const fileUris = new Set();
  let printedHtml = null;
  return {
    fontDirectoryUrl: 'http://localhost/fonts/',
    async printToFile(html) {
      printedHtml = html;
      const uri = await renderPdf(html);
      fileUris.add(uri);
      return uri;
    },
    async deleteFile(uri) {
      fileUris.delete(uri);
    },
    getPrintedHtml: () => printedHtml,
    listFileUris: () => [...fileUris],
  };
}
