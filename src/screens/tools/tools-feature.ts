import type { Feature } from '../feature';
import { CompareScreen } from './compare/CompareScreen';
import { DuplicatesScreen } from './duplicates/DuplicatesScreen';
import { EnhanceScreen } from './enhance/EnhanceScreen';
import { enhanceView } from './enhance/enhance-view';
import { faceScanView } from './faces/face-scan-view';
import { FacesScreen } from './faces/FacesScreen';
import { FindFacesScreen } from './faces/FindFacesScreen';
import { PeopleScreen } from './faces/PeopleScreen';
import { PersonPhotosScreen } from './faces/PersonPhotosScreen';

export const toolsFeature: Feature = {
  routes: {
    Compare: CompareScreen,
    Duplicates: DuplicatesScreen,
    Enhance: EnhanceScreen,
    Faces: FacesScreen,
    FindFaces: FindFacesScreen,
    People: PeopleScreen,
    PersonPhotos: PersonPhotosScreen,
  },
  operations: [enhanceView, faceScanView],
};
