import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { Row, Stack, Text } from '../../../components/ui';
import { radius, themedStyles } from '../../../theme';
import { useMapCache } from '../cache';

export function DownloadProgress() {
  const { t } = useWording();
  const styles = useStyles();
  const percent = useMapCache(cache => cache.percent);
  return (
    <Stack
      accessible
      gap="s"
      role="progressbar"
      aria-label={t('map.downloading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row spread>
        <Text type="label">{t('map.downloading')}</Text>
        <Text type="label" ink="label" tabular style={styles.figure}>
          {percent}%
        </Text>
      </Row>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  figure: { flexShrink: 0 },
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colours.border },
  done: { height: 6, backgroundColor: colours.accent },
}));
