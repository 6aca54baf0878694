import type { Feature } from '../feature';
import { AddToAlbumScreen } from './AddToAlbumScreen';
import { AlbumScreen } from './AlbumScreen';
import { AlbumsScreen } from './AlbumsScreen';

export const albumsFeature: Feature = {
  routes: { Albums: AlbumsScreen, Album: AlbumScreen, AddToAlbum: AddToAlbumScreen },
};
