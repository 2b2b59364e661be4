/** `services.shareSheet` in the browser preview: shows the text in the dialog of public/index.html. */
export const browserShareSheet = {
  async shareText(message) {
    const dialog = document.getElementById('share-sheet');
    dialog.querySelector('p').textContent = message;
    dialog.showModal();
    await new Promise((resolve) => dialog.addEventListener('close', resolve, { once: true }));
  },
};
