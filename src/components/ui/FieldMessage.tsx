import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** Speaks text when it appears. A role alone does not make a phone do that. */
export function useAnnouncement(text: string | false | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

interface FieldMessageProps {
  text: string | false | null | undefined;
}

/** What is wrong with the field above it. Draws nothing without a text. */
export function FieldMessage({ text }: FieldMessageProps) {
  useAnnouncement(text);
  return text ? (
    <AppText role="alert" variant="label" color="accent">
      {text}
    </AppText>
  ) : null;
}
