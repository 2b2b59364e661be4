import { buildSignInEmail } from './signInEmail.js';

test.each([
  ['en', '012345 is your Zeroward sign-in code'],
  ['es', '012345 es tu código de acceso a Zeroward'],
  ['fr-CA', '012345 est votre code de connexion Zeroward'],
])('writes the subject in %s', (languageTag, expectedSubject) => {
  expect(buildSignInEmail('012345', languageTag).subject).toBe(expectedSubject);
});

test.each(['de', '', 'constructor', '"><b>', null])('falls back to English for %j', (languageTag) => {
  expect(buildSignInEmail('012345', languageTag)).toEqual(buildSignInEmail('012345', 'en'));
});

test.each(['text', 'html'])('states the code and its lifetime in the %s part', (part) => {
  expect(buildSignInEmail('012345', 'en')[part]).toMatch(/012345[^]*10 minutes/);
});
