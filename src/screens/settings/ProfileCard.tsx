import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Banner, BannerPanel } from '../../components/common/Banner';
import { spacing } from '../../constants/theme';
import { ROLE_LABELS } from '../../domain/roles';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCurrentMember, selectSchool } from '../../store/selectors/session';

function ProfileDetail({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.detail}>
      <AppText variant="caption" color="onAccent">
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="onAccent">
        {value}
      </AppText>
    </View>
  );
}

export function ProfileCard(): ReactElement {
  const member = useAppSelector(selectCurrentMember);
  const school = useAppSelector(selectSchool);
  const email = useAppSelector(state => state.session.account?.email);

  return (
    <Banner style={styles.banner}>
      <View style={styles.identity}>
        <Avatar name={member.displayName} size={56} isInverted />
        <View style={styles.names}>
          <AppText variant="title" color="onAccent">
            {member.displayName}
          </AppText>
          <AppText variant="small" color="onAccent" selectable>
            {email}
          </AppText>
        </View>
      </View>
      <BannerPanel style={styles.details}>
        <ProfileDetail label="Role" value={ROLE_LABELS[member.role]} />
        <ProfileDetail label="School" value={school.name} />
      </BannerPanel>
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { flexGrow: 1, flexShrink: 1 },
});
