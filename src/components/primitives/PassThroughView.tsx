import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

// react-native-web implements `box-none` only for a compiled style sheet.
const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** A container above other content: its children take touches, and its empty area does not. */
export function PassThroughView({ style, className, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} className={className} style={[styles.passThrough, style]} />;
}
