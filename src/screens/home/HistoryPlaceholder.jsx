import Disc3 from 'lucide-react-native/icons/disc-3';
import { useSelector } from 'react-redux';
import { SectionTitle } from '../../components/screen/PageTitle';
import { RowCard } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { selectHistoryEntries } from '../../playback/history/historySlice';

/** Takes the position of Recently played until something has been played. */
export function HistoryPlaceholder() {
  const isEmpty = useSelector(
    state => selectHistoryEntries(state).length === 0,
  );
  if (!isEmpty) {
    return null;
  }
  return (
    <>
      <SectionTitle>Start listening</SectionTitle>
      <RowCard>
        <CardRow
          icon={Disc3}
          label="Choose a source above"
          description="Albums you play will appear here."
        />
      </RowCard>
    </>
  );
}
