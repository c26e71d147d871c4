import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/common/Card';
import type { IconName } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';

interface GroupingCardProps {
  title: string;
  subtitle: string;
  icon: IconName;
  accent: string;
  onPress(): void;
}

export function GroupingCard({ icon, accent, ...row }: GroupingCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <ListRow leading={<IconTile icon={icon} accent={accent} />} {...row} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
