import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Chip, ChipRow } from '../../components/common/Chip';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TAG_TEMPLATES, type TemplateKind } from '../../constants/tagTemplates';
import { buildSampleLabel } from '../../domain/tags/sampleLabel';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectSampleSources } from '../../store/selectors/tagSources';
import type { ScreenProps } from '../../types/navigation';
import { TemplateGrid } from './components/TemplateGrid';
import { useContentWidth } from './hooks/useContentWidth';

const KIND_OPTIONS: readonly { value: TemplateKind | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'label', label: 'Labels' },
  { value: 'bookplate', label: 'Bookplates' },
  { value: 'tab', label: 'Folder tabs' },
  { value: 'sticker', label: 'Stickers' },
];

export function TemplatesScreen({ route, navigation }: ScreenProps<'Templates'>): ReactElement {
  const bookIds = route.params?.bookIds;
  const [kind, setKind] = useState<TemplateKind | null>(null);
  const width = useContentWidth();
  const sources = useAppSelector(state => selectSampleSources(state, bookIds?.[0]), shallowEqual);
  const labels = TAG_TEMPLATES.filter(template => kind === null || template.kind === kind).map(
    template => buildSampleLabel(template, sources),
  );

  return (
    <Screen title="Choose a template">
      <ScrollContent>
        <ChipRow>
          {KIND_OPTIONS.map(({ value, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={value === kind}
              onPress={() => setKind(value)}
            />
          ))}
        </ChipRow>
        <TemplateGrid
          labels={labels}
          width={width}
          onSelect={({ id }) => navigation.navigate('TagEditor', { templateId: id, bookIds })}
        />
      </ScrollContent>
    </Screen>
  );
}
