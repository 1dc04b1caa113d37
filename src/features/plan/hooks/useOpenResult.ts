import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParams } from '../../../navigation/types';
import { useDataset } from '../../../store/useDataset';
import { currentMinute } from '../../../store/useNow';
import { AT_REST_MS } from '../../../theme';

type Params = StackParams['RouteResult'];

const stamped = (params: Params): Params => ({
  ...params,
  stamp: `${currentMinute()} ${useDataset.getState().version}`,
});

/** Gives the way to open a result. The `likely` one is drawn out of sight, so that the tap only has to show it. */
export function useOpenResult(likely: Params | undefined) {
  const navigation = useNavigation();
  const asText = likely && JSON.stringify(stamped(likely));
  useFocusEffect(
    useCallback(() => {
      if (!asText) return;
      const timer = setTimeout(() => navigation.preload('RouteResult', JSON.parse(asText)), AT_REST_MS);
      return () => clearTimeout(timer);
    }, [navigation, asText]),
  );
  return (params: Params) => navigation.navigate('RouteResult', stamped(params));
}
