import { getInitial } from './initials';

test.each([
  ['alex', 'A'],
  ['  (sam)', 'S'],
  ['e\u0301lodie', 'É'],
  ['юлия', 'Ю'],
  ['𠮷田', '𠮷'],
  ['ليلى', 'ل'],
  ['किरण', 'कि'],
  ['🌸 Mia', 'M'],
  ['👩🏽‍🚀🌙', '👩🏽‍🚀'],
  ['🇫🇷🇪🇸', '🇫🇷'],
  ['...', ''],
  ['', ''],
])('the initial of %j is %j', (name, expectedInitial) => {
  expect(getInitial(name)).toBe(expectedInitial);
});
