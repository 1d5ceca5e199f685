import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { colors } from '../../styles';

interface PromptHeadingProps {
  title?: string;
  message: string;
  /** Takes the message's place, so that the keys stay under the fingers. */
  errorMessage?: string;
}

export function PromptHeading({
  title,
  message,
  errorMessage,
}: PromptHeadingProps) {
  return (
    <View>
      {title !== undefined && (
        <Text variant="title" role="heading" style={styles.text}>
          {title}
        </Text>
      )}
      {errorMessage === undefined ? (
        <Text color={colors.textSecondary} style={styles.text}>
          {message}
        </Text>
      ) : (
        <Text
          role="alert"
          aria-live="assertive"
          variant="bodyStrong"
          color={colors.error}
          style={styles.text}
        >
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
