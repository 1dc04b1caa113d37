import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { showToast, useWording } from '../../../components/common';
import { resultParams } from '../../../navigation/resultParams';
import { useDataset } from '../../../store/useDataset';
import { loadRoute, queryFor } from '../../../store/usePlanForm';
import { reportRefusal } from '../actions';
import { goneStations, markUsed, type Bookmark } from '../useBookmarks';

/** Gives the way to search a saved route from now: it fills the Plan form, and opens the result above it. */
export function useOpenSaved() {
  const { t } = useWording();
  const navigation = useNavigation();

  return useCallback(
    (bookmark: Bookmark, { back }: { back?: boolean } = {}) => {
      const [station] = goneStations(bookmark, useDataset.getState());
      if (station !== undefined) {
        return showToast({ text: t('saved.stationGone', { station }), tone: 'error' });
      }

      const { originId, destinationId, modes } = bookmark;
      const route = back
        ? { originId: destinationId, destinationId: originId, modes }
        : { originId, destinationId, modes };
      markUsed(bookmark.id).catch(reportRefusal);
      loadRoute(route);
      navigation.navigate('Tabs', { screen: 'Plan' });
      navigation.navigate('RouteResult', resultParams(queryFor(route)));
    },
    [navigation, t],
  );
}
