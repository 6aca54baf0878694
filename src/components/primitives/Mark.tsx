import type { ReactElement } from 'react';
import { Image } from 'react-native';
import markImage from '../../../assets/mark.png';

export function Mark({ size }: { readonly size: number }): ReactElement {
  return (
    <Image aria-hidden source={markImage} fadeDuration={0} style={{ width: size, height: size }} />
  );
}
