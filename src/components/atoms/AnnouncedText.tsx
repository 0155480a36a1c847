import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {AppText, type AppTextProps} from './AppText';

interface AnnouncedTextProps extends AppTextProps {
  children: string;
}

/** An error or warning that screen readers speak when it appears or changes. */
export function AnnouncedText({children, ...textProps}: AnnouncedTextProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  return (
    <AppText role="alert" variant="captionStrong" color="danger" {...textProps}>
      {children}
    </AppText>
  );
}
