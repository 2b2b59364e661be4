/** React Native's `DevSettings.addMenuItem` in the browser preview: a button beside the phone frame. */
export const browserDevMenu = {
  addMenuItem(title, onPress) {
    const button = document.createElement('button');
    button.className = 'dev-menu-item';
    button.textContent = title;
    button.addEventListener('click', onPress);
    // The body is the phone frame, and clips its children.
    document.documentElement.append(button);
  },
};
