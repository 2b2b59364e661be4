import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import SheetPanel from './SheetPanel';

/**
 * The root of a route with presentation 'sheet'. It closes with `goBack`, which `usePreventRemove` can veto.
 * `panelProps` are those of `SheetPanel`: `title`, `subtitle`, `leading` and `footer`.
 */
export default function SheetScreen(panelProps) {
  const navigation = useNavigation();
  // VoiceOver moves to the title of a presented route. TalkBack announces only a new window.
  useAnnouncement(Platform.OS === 'android' ? panelProps.title : null);

  // The panel animates its own entry, but it unmounts with the route, so the navigator animates the exit.
  useEffect(() => {
    navigation.setOptions({ animation: 'fade' });
  }, [navigation]);

  return (
    <View role="dialog" aria-label={panelProps.title} style={StyleSheet.absoluteFill}>
      <SheetPanel isOpen onClose={navigation.goBack} {...panelProps} />
    </View>
  );
}
