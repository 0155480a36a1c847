import {localizeModule} from './support/nativeModules';
import {getDeviceLanguage} from '@native/deviceLanguage';

function createLocale(languageTag: string) {
  const [languageCode, countryCode] = languageTag.split('-');
  return {languageTag, languageCode, countryCode, isRTL: false};
}

test.each([
  {languageTags: ['ja-JP', 'en-US'], expected: 'ja'},
  {languageTags: ['en-JP', 'ja-JP'], expected: 'en'},
  {languageTags: ['ko-KR', 'ja-JP'], expected: 'ja'},
  {languageTags: ['fr-FR'], expected: 'en'},
])('returns $expected for the preferences $languageTags', ({languageTags, expected}) => {
  localizeModule.getLocales.mockReturnValue(languageTags.map(createLocale));

  expect(getDeviceLanguage()).toBe(expected);
});
