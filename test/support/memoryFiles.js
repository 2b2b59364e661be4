/** Records shared files. `pickTextFile` resolves with `pickedText`; `null` is a cancelled picker. */
export function createMemoryFiles() {
  const files = {
    sharedFiles: [],
    pickedText: null,
    shareFile: async (file) => {
      files.sharedFiles.push(file);
    },
    pickTextFile: async () => files.pickedText,
  };
  return files;
}
