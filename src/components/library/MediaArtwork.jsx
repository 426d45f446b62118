import Disc from 'lucide-react-native/icons/disc-3';
import Folder from 'lucide-react-native/icons/folder';
import ListMusic from 'lucide-react-native/icons/list-music';
import Tag from 'lucide-react-native/icons/tag';
import { radii } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';

const CONTAINER_ICONS = { directory: Folder, genre: Tag, playlist: ListMusic };
// A DLNA thumbnail is 160 pixels wide, which stays sharp up to this size.
const MAX_THUMBNAIL_SIZE = 80;

/** The art of a Track or a Container, from the smallest image that suits `size`. */
export function MediaArtwork({ object, size = 48, ...props }) {
  const { containerType, thumbnailUrl, artUrl, album, title } = object;
  const isThumbnail = size <= MAX_THUMBNAIL_SIZE;
  const cornerRadius = isThumbnail ? radii.thumbnail : radii.cover;
  return (
    <Artwork
      uri={isThumbnail ? thumbnailUrl : (artUrl ?? thumbnailUrl)}
      title={album ?? title}
      icon={object.sourceType === 'cd' ? Disc : CONTAINER_ICONS[containerType]}
      size={size}
      radius={containerType === 'artist' ? size / 2 : cornerRadius}
      {...props}
    />
  );
}
