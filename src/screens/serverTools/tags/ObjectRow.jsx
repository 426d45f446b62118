import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { MediaArtwork } from '../../../components/library/MediaArtwork';
import { describeMediaObject } from '../../../components/library/mediaDescriptions';
import { TrackRow } from '../../../components/media/TrackRow';
import { Icon } from '../../../components/ui/Icon';
import { isAlbum } from '../../../library/containerKinds';

/** A Track or an album, which opens in the editor. */
export const isEditable = object => object.kind === 'track' || isAlbum(object);

/** A row that leads to the tags of `object`, or into it. */
export function ObjectRow({ object, ...props }) {
  return (
    <TrackRow
      track={object}
      subtitle={describeMediaObject(object)}
      leading={<MediaArtwork object={object} />}
      status={
        <Icon
          icon={isEditable(object) ? Pencil : ChevronRight}
          size={18}
          color="textSecondary"
        />
      }
      {...props}
    />
  );
}
