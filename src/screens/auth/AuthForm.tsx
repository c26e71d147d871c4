import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { radii, spacing } from '../../constants/theme';

interface AuthFormProps {
  submitLabel: string;
  onSubmit(): void;
  isSubmitting: boolean;
  /** An error that belongs to no field. */
  error: string | undefined;
  children: ReactNode;
}

export function AuthForm({
  submitLabel,
  onSubmit,
  isSubmitting,
  error,
  children,
}: AuthFormProps): ReactElement {
  return (
    <Card style={styles.card}>
      {children}
      {error ? <Notice tone="danger" message={error} /> : null}
      <Button label={submitLabel} isLoading={isSubmitting} onPress={onSubmit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl, borderRadius: radii.banner },
});
