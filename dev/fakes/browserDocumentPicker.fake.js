function convertFile(file) {
  return {name: file.name, size: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer())};
}

function pickFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.addEventListener('change', () => resolve(convertFile(input.files[0])));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const browserDocumentPicker = {pickFile};
