import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon, IconButton, Row } from '../../../components/ui';
import { radius, size, space, themedStyles, typeScale, useColours } from '../../../theme';

const LONGEST_QUERY = 60;

export function SearchField({ value, onChange }: { value: string; onChange(value: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.band}>
      <Row style={styles.field}>
        <Icon glyph={faMagnifyingGlass} ink="quiet" />
        <TextInput
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          maxLength={LONGEST_QUERY}
          aria-label={t('stations.search')}
          placeholder={t('stations.search')}
          placeholderTextColor={useColours().quiet}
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
