import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { colors } from '../../styles';

export function PromptHeading({
  title,
  message,
}: {
  title?: string;
  message: string;
}) {
  return (
    <View>
      {title !== undefined && (
        <Text variant="title" role="heading" style={styles.text}>
          {title}
        </Text>
      )}
      <Text color={colors.textSecondary} style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: 'center' },
});
