import { useCallback } from 'react';
import { StackScreen } from '../../../components/common';
import { Overlay } from '../../../components/modals';
import { rememberStation } from '../useRecentStations';
import { StationList } from './StationList';

interface Props {
  title: string;
  /** With the name of the place that the station was listed under, if any. */
  onPick(stationId: string, placeName?: string): void;
  /** Told the best match once typing has left only a few. */
  onLikely?(stationId: string): void;
  onClose(): void;
}

export function StationPicker({ title, onPick, onLikely, onClose }: Props) {
  const pick = useCallback(
    (id: string, placeName?: string) => {
      rememberStation(id);
      onPick(id, placeName);
      onClose();
    },
    [onPick, onClose],
  );

  return (
    <Overlay instant title={title} onClose={onClose}>
      <StackScreen title={title} onClose={onClose}>
        <StationList onPick={pick} onLikely={onLikely} />
      </StackScreen>
    </Overlay>
  );
}
