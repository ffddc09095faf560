import { resolveLanguage } from './language';

test('a chosen language wins over the system', () => {
  expect(resolveLanguage('zh', ['es'])).toBe('zh');
});

test('the system default is the first supported language of the phone', () => {
  expect(resolveLanguage('system', ['ca', null, 'es', 'en'])).toBe('es');
});

test('without a supported system language the app is in English', () => {
  expect(resolveLanguage('system', ['fi'])).toBe('en');
});
