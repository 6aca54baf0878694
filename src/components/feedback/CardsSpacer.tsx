import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';

/** 0 in a sheet, which is above the cards, and outside an `OverlayHost`. */
export const CardsHeightContext = createContext(0);

/** Ends scrolling content, so that its last row can pass the activity cards. */
export function CardsSpacer(): ReactElement {
  return <View style={{ height: useContext(CardsHeightContext) }} />;
}
