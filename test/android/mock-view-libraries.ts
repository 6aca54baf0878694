// Native libraries that screens import directly. They render, but draw and play nothing.
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Views have no native tag under Jest, which the bottom sheet warns about.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out under Jest, and FlashList renders no row into a list of size 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ ...measureList(), height: 100 }),
  };
});

jest.mock('expo-video', () => ({
  useVideoPlayer: jest.requireActual('./fake-players').useFakeVideoPlayer,
  VideoView: 'VideoView',
}));

jest.mock('expo-audio', () => ({
  ...jest.requireActual('expo-audio/build/RecordingConstants'),
  useAudioPlayer: jest.requireActual('./fake-players').useFakePlayer,
  useAudioPlayerStatus: (player: object) => player,
  useAudioRecorder: jest.requireActual('./fake-players').useFakeRecorder,
}));

jest.mock('@shopify/react-native-skia', () => {
  const createResource = () => ({ dispose() {} });
  const componentNames = ['Canvas', 'Group', 'ImageShader', 'Rect', 'Shader'];
  return {
    ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types'),
    ...Object.fromEntries(componentNames.map((name) => [name, `Skia${name}`])),
    Skia: {
      Data: { fromBytes: createResource },
      Image: { MakeImage: createResource },
      RuntimeEffect: { Make: createResource },
    },
  };
});
