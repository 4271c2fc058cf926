import { applySignInCodeInput } from './signInCode';

it.each([
  '482917',
  '482 917',
  ' 482-917\n',
  '48 29 17',
  '482917 is your Stump Up code',
  'It lasts 10 minutes.\n\n482917',
])('reads the code from the pasted text %j', text => {
  expect(applySignInCodeInput('', text)).toBe('482917');
});

it('appends a typed digit', () => {
  expect(applySignInCodeInput('48', '482')).toBe('482');
});

it('ignores a typed letter', () => {
  expect(applySignInCodeInput('48', '48x')).toBe('48');
});

it('removes a deleted digit', () => {
  expect(applySignInCodeInput('482917', '48291')).toBe('48291');
});

it('replaces typed digits with a pasted code', () => {
  expect(applySignInCodeInput('11', '11482 917')).toBe('482917');
});

it('accepts an autofilled code that starts with the typed digits', () => {
  expect(applySignInCodeInput('48', '482917')).toBe('482917');
});

it('starts a new code when a digit follows a complete code', () => {
  expect(applySignInCodeInput('482917', '4829175')).toBe('5');
});
