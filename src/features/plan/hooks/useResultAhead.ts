import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { StackParams } from '../../../navigation/types';
import { AT_REST_MS } from '../../../theme';

/** Draws the likely result out of sight, so that the tap only has to show it. */
export function useResultAhead(likely: StackParams['RouteResult'] | undefined) {
  const navigation = useNavigation();
  const asText = likely && JSON.stringify(likely);
  useFocusEffect(
    useCallback(() => {
      if (!asText) return;
      const timer = setTimeout(() => navigation.preload('RouteResult', JSON.parse(asText)), AT_REST_MS);
      return () => clearTimeout(timer);
    }, [navigation, asText]),
  );
}
