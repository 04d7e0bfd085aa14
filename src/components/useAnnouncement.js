import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `message` whenever it changes, unless it is null. The first `message`
 * is spoken too, unless `isSilentOnMount`. Use it instead of `aria-live`, which iOS lacks and which
 * Android loses when it flattens the view.
 */
export function useAnnouncement(message, { isSilentOnMount = false } = {}) {
  const previousMessageRef = useRef(isSilentOnMount ? message : null);
  useEffect(() => {
    if (message !== null && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
