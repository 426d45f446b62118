import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Usb from 'lucide-react-native/icons/usb';
import { formatCount, joinDetails } from '../../../lib/formatting';
import { formatByteSize } from '../toolLabels';

export const getSourceType = source =>
  source?.type === 'backup'
    ? { icon: ArchiveRestore, label: 'Backup' }
    : { icon: Usb, label: 'USB drive' };

export const describeSource = source =>
  joinDetails(
    getSourceType(source).label,
    source?.fileCount && formatCount(source.fileCount, 'file'),
    source?.sizeBytes && formatByteSize(source.sizeBytes),
  );
