import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { i18n, resolveLanguage } from '../i18n';

const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

/**
 * Starts the session and loads the fonts, preferences and language. Returns `true` once the first screen
 * can render. The native splash screen stays visible until then, because the root view is empty.
 */
export function useStartup({ sessionStore, preferencesStore }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const isSessionRestored = useStore(sessionStore, (state) => state.stage !== 'starting');
  const preferredLanguage = useStore(preferencesStore, (state) => state.language);
  const language = resolveLanguage(preferredLanguage, useLocales());

  useEffect(() => sessionStore.getState().start(), [sessionStore]);

  useEffect(() => {
    preferencesStore.persist.rehydrate().then(() => setArePreferencesLoaded(true));
  }, [preferencesStore]);

  useEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  const areFontsSettled = areFontsLoaded || fontError !== null;
  return areFontsSettled && arePreferencesLoaded && isSessionRestored;
}
