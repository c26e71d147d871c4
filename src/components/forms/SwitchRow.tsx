import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { accents } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { ListRow } from '../common/ListRow';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: accents.brand, false: colors.fieldBorder }}
          thumbColor={colors.onAccent}
        />
      }
    />
  );
}
