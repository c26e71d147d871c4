import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TextButton } from '../../../components/common/TextButton';
import { spacing } from '../../../constants/theme';
import type { ScanProblem } from '../../../domain/scanning/parseScannedCode';
import { SCAN_PROBLEM_MESSAGES } from '../../../domain/scanning/scanProblems';

interface ScanProblemCardProps {
  problem: ScanProblem;
  onTypeCode(): void;
}

export function ScanProblemCard({ problem, onTypeCode }: ScanProblemCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <AppText variant="smallStrong" role="alert" aria-live="polite" isCentered>
        {SCAN_PROBLEM_MESSAGES[problem]}
      </AppText>
      <View style={styles.actions}>
        <TextButton label="Type the ISBN" onPress={onTypeCode} />
        <TextButton label="Add by title" onPress={() => navigation.navigate('BookEditor')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 360, paddingBottom: 0 },
  actions: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
});
