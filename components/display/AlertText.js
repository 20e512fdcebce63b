import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** A message that screen readers speak when it appears. On phones, the role alone does not. */
export function AlertText({ message, ...textProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" {...textProps}>
      {message}
    </Text>
  );
}
