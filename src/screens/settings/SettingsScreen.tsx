import type { ReactElement } from 'react';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { accents } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePlatform } from '../../hooks/useServices';
import { useSignOut } from '../../hooks/useSignOut';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { themeModeChosen, type ThemeMode } from '../../store/preferencesSlice';
import { selectIsAdmin } from '../../store/selectors/session';
import type { ScreenProps } from '../../types/navigation';
import { AdministrationRows } from './AdministrationRows';
import { ProfileCard } from './ProfileCard';

const THEME_MODE_OPTIONS: { value: ThemeMode; label: string }[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const { appVersion } = usePlatform();
  const isAdmin = useAppSelector(selectIsAdmin);
  const themeMode = useAppSelector(state => state.preferences.themeMode);
  const syncSummary = useSyncSummary();
  const { confirmSignOut, isSigningOut } = useSignOut({ shouldAlwaysConfirm: true });

  return (
    <Screen title="Settings" isTopLevel>
      <ScrollContent>
        <ProfileCard />
        <SectionHeader title="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={THEME_MODE_OPTIONS}
          value={themeMode}
          onChange={mode => dispatch(themeModeChosen(mode))}
        />
        {isAdmin && <AdministrationRows />}
        <SectionHeader title="Your account" />
        <RowGroup>
          <ListRow
            title="Change name"
            leading={<IconTile icon="person" />}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            title="Change password"
            leading={<IconTile icon="key" accent={accents.violet} />}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            title="Sync"
            subtitle={syncSummary.message}
            leading={<IconTile icon="cloud" accent={accents.info} />}
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </RowGroup>
        <Button
          variant="secondary"
          icon="log-out-outline"
          label="Sign out"
          isLoading={isSigningOut}
          onPress={confirmSignOut}
        />
        <RowGroup>
          <ListRow
            title="Leave school"
            leading={<IconTile icon="exit" accent={accents.neutral} />}
            onPress={() => navigation.navigate('LeaveSchool')}
          />
          <ListRow
            title="Delete my data"
            isDestructive
            leading={<IconTile icon="trash" accent={accents.danger} />}
            onPress={() => navigation.navigate('DeleteData')}
          />
        </RowGroup>
        <AppText variant="caption" color="textMuted" isCentered>
          {`Classmark ${appVersion}`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
