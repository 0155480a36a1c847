import type {IconDefinition} from '@fortawesome/fontawesome-svg-core';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../atoms/AppText';
import {IconTile, type Tone} from '../atoms/IconTile';
import {LinkButton, type LinkButtonProps} from '../atoms/LinkButton';

export interface StatusMessageProps {
  icon?: IconDefinition;
  tone?: Tone;
  title: string;
  message?: string;
  link?: LinkButtonProps;
}

/** The centred icon and text of an empty, error or finished state. */
export function StatusMessage({icon, tone, title, message, link}: StatusMessageProps) {
  return (
    <View style={styles.container}>
      {icon && <IconTile icon={icon} tone={tone} size="large" />}
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
      )}
      {link && <LinkButton {...link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', padding: 8},
  title: {marginTop: 12, textAlign: 'center'},
  message: {maxWidth: '100%', marginTop: 4, textAlign: 'center'},
});
