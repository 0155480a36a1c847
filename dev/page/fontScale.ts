import type {ReactNode, Ref} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: Ref<unknown>) => ReactNode;
}

function scaleComponentText(component: ForwardRefComponent): void {
  const renderUnscaled = component.render;
  component.render = function ScaledText(props, ref) {
    const {allowFontScaling = true, maxFontSizeMultiplier, style} = props;
    const {fontScale} = useWindowDimensions();
    const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
    const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return renderUnscaled({...props, style: [style, scaledStyle]}, ref);
  };
}

/**
 * Emulates the phone's text size setting, which react-native-web lacks. It applies only with the
 * `fontScale` query parameter, which is read again on each resize.
 */
export function emulateFontScale(query: URLSearchParams): void {
  if (!query.has('fontScale')) {
    return;
  }
  const getDimensions = Dimensions.get;
  function applyFontScale() {
    getDimensions('window').fontScale = Number(
      new URLSearchParams(location.search).get('fontScale'),
    );
  }
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  [Text, TextInput].forEach(component =>
    scaleComponentText(component as unknown as ForwardRefComponent),
  );
}
