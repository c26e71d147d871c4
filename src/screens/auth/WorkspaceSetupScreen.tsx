import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TextButton } from '../../components/common/TextButton';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSignOut } from '../../hooks/useSignOut';
import type { ScreenProps } from '../../types/navigation';
import { AuthLayout } from './AuthLayout';
import { CreateSchoolForm } from './CreateSchoolForm';
import { JoinSchoolForm } from './JoinSchoolForm';

type SetupMode = 'create' | 'join';

const MODE_OPTIONS: { value: SetupMode; label: string }[] = [
  { value: 'create', label: 'Create a school' },
  { value: 'join', label: 'Join a school' },
];

export function WorkspaceSetupScreen({ navigation }: ScreenProps<'WorkspaceSetup'>): ReactElement {
  const email = useAppSelector(state => state.session.account?.email);
  const { confirmSignOut } = useSignOut();
  const [mode, setMode] = useState<SetupMode>('create');

  return (
    <AuthLayout
      title="Set up your school"
      subtitle="Start a new one as its administrator, or join your colleagues."
      link={{ prompt: `Signed in as ${email}`, label: 'Sign out', onPress: confirmSignOut }}
      footer={
        <TextButton
          label="Delete my data"
          color="textMuted"
          isSmall
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      }
    >
      <SegmentedControl<SetupMode>
        label="School"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {/* Both forms stay mounted, so switching keeps what was typed. */}
      <View style={mode !== 'create' && styles.hidden}>
        <CreateSchoolForm />
      </View>
      <View style={mode !== 'join' && styles.hidden}>
        <JoinSchoolForm />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
