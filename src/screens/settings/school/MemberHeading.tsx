import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { spacing } from '../../../constants/theme';
import type { Member } from '../../../types/records';

export function MemberHeading({ member }: { member: Member }): ReactElement {
  return (
    <View style={styles.heading}>
      <Avatar name={member.displayName} size={56} />
      <View style={styles.texts}>
        <AppText variant="title">{member.displayName}</AppText>
        <AppText variant="small" color="textMuted">
          {`Joined ${format(member.joinedAt, 'd MMMM yyyy')}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
