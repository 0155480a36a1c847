import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, useColorScheme} from 'react-native';
import {DARK_THEME, LIGHT_THEME} from '@constants/colors';
import {createTranslator} from '@i18n/createTranslator';
import {getYearKey} from '@ledger/dates';
import {createFormatter} from '@utils/formatter';
import {FormatterContext} from './FormatterContext';
import {useLedgerState} from './LedgerStoreContext';
import {useServices} from './ServicesContext';
import {ThemeContext} from './ThemeContext';

/** Provides the theme, translations and formatter that the settings select. */
export function PreferencesProvider({children}: PropsWithChildren) {
  const {getDeviceLanguage, applyAppearance} = useServices();
  const settings = useLedgerState(state => state.ledger.settings);
  const currentYear = useLedgerState(state => getYearKey(state.today));
  const isLoading = useLedgerState(state => state.loadStatus === 'loading');
  const systemColorScheme = useColorScheme();

  const colorScheme = settings.appearance === 'system' ? systemColorScheme : settings.appearance;
  const theme = colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const language = settings.language === 'system' ? getDeviceLanguage() : settings.language;
  const translator = useMemo(() => createTranslator(language), [language]);
  const formatter = useMemo(
    () => createFormatter(language, settings.currencyLabel, currentYear),
    [language, settings.currencyLabel, currentYear],
  );

  useEffect(() => applyAppearance(settings.appearance), [applyAppearance, settings.appearance]);

  return (
    <ThemeContext value={theme}>
      {/* The loading screen has the brand colour in both themes. */}
      <StatusBar barStyle={theme.isDark || isLoading ? 'light-content' : 'dark-content'} />
      <I18nextProvider i18n={translator}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </I18nextProvider>
    </ThemeContext>
  );
}
