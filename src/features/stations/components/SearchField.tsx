import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { View } from 'react-native';
import { useWording } from '../../../components/common';
import { Icon, IconButton, Input, Row } from '../../../components/ui';
import { radius, size, space, themedStyles, typeScale } from '../../../theme';
import { LONGEST_QUERY } from '../../../transit/stationSearch';

export function SearchField({ value, onChange }: { value: string; onChange(value: string): void }) {
  const { t } = useWording();
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Row style={styles.field}>
        <Icon glyph={faMagnifyingGlass} ink="quiet" />
        <Input
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          maxLength={LONGEST_QUERY}
          aria-label={t('stations.search')}
          placeholder={t('stations.hint')}
          style={styles.input}
          value={value}
          onChangeText={onChange}
        />
        {value !== '' && (
          <IconButton
            label={t('stations.clear')}
            glyph={faCircleXmark}
            ink="quiet"
            onPress={() => onChange('')}
          />
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  band: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  field: { paddingLeft: space.m, borderRadius: radius.card, backgroundColor: colours.page },
  input: {
    ...typeScale.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.action,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
