import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SectionHeader } from '../../components/common/SectionHeader';
import { accents } from '../../constants/theme';
import type { SetupChecklist } from './useSetupChecklist';

export function NextSteps({ checklist }: { checklist: SetupChecklist }): ReactElement {
  const navigation = useNavigation();
  // In a running school, other people did most steps long ago.
  const steps = checklist.steps.filter(step => checklist.isNewSchool || !step.isDone);
  return (
    <>
      <SectionHeader title="Next steps" action={{ label: 'Hide', onPress: checklist.dismiss }} />
      <RowGroup>
        {steps.map(({ title, hint, icon, accent, route, isDone }) =>
          isDone ? (
            <ListRow
              key={route}
              title={title}
              subtitle="Done"
              leading={<IconTile icon="checkmark-circle" accent={accents.success} />}
            />
          ) : (
            <ListRow
              key={route}
              title={title}
              subtitle={hint}
              leading={<IconTile icon={icon} accent={accent} />}
              onPress={() => navigation.navigate(route)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
