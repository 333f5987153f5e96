import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Reads each new non-empty `text` to VoiceOver, which ignores the `aria-live` that TalkBack uses. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
