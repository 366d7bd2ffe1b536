import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '../theme';
import { spacing } from '../tokens';
import { Icon } from './Icon';
import { MutedText } from './MutedText';
import { Touchable } from './Touchable';

interface ListRowProps {
  /** An `IconTile` or a thumbnail. */
  leading: ReactNode;
  title: string;
  description?: string | null;
  /** Shown below the description. */
  children?: ReactNode;
  /** A control of its own, which replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  leading,
  title,
  description,
  children,
  trailing,
  onPress,
}: ListRowProps): ReactNode {
  const colors = useColors();
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        {description ? <MutedText>{description}</MutedText> : null}
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.content}>
          {content}
          {!trailing && <Icon name="chevron-right" color={colors.mutedText} />}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
