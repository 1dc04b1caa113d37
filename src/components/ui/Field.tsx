import type { TextInputProps } from 'react-native';
import { radius, size, space, themedStyles, typeScale } from '../../theme';
import { Input } from './Input';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props extends TextInputProps {
  label: string;
  value: string;
  maxLength: number;
  error?: string;
}

/** Its counter leaves out spaces at either end, as the forms' rules do. */
export function Field({ label, error, ...input }: Props) {
  useAnnouncement(error);
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Text type="caption" ink="label">
          {label}
        </Text>
        <Text type="caption" ink="quiet" tabular>
          {input.value.trim().length}/{input.maxLength}
        </Text>
      </Row>
      <Input
        aria-label={label}
        style={[styles.input, input.multiline && styles.tall, error !== undefined && styles.wrong]}
        {...input}
      />
      {error !== undefined && (
        <Text type="caption" ink="error" role="alert">
          {error}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colours => ({
  input: {
    ...typeScale.input,
    minHeight: size.action,
    padding: space.s + space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.quiet,
    color: colours.text,
    backgroundColor: colours.card,
  },
  tall: { minHeight: 3 * size.action, textAlignVertical: 'top' },
  wrong: { borderColor: colours.error },
}));
