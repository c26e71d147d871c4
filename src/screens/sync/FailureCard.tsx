import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeErrorCode } from '../../services/errorMessages';
import type { FailedMutation } from '../../store/outbox/mutation';
import { selectClashMessage } from '../../store/selectors/timetable';
import { ChangeHeading } from './ChangeHeading';
import { listFieldChanges } from './describeChange';
import { FieldChangeList } from './FieldChangeList';
import { useFailureActions } from './useFailureActions';

export function FailureCard({ failure }: { failure: FailedMutation }): ReactElement {
  const clashMessage = useAppSelector(state => selectClashMessage(state, failure.error));
  const fields = useAppSelector(state => listFieldChanges(state, failure), isEqual);
  const actions = useFailureActions(failure);

  return (
    <Card style={styles.card}>
      <ChangeHeading mutation={failure} />
      <Notice tone="warning" message={clashMessage ?? describeErrorCode(failure.error.code)} />
      {fields.length > 0 && <FieldChangeList fields={fields} />}
      <View style={styles.actions}>
        {actions.map(action => (
          <Button key={action.label} isCompact style={styles.action} {...action} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
