import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Banner } from '../../../../components/common/Banner';
import { IconTile } from '../../../../components/common/IconTile';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { accents, spacing } from '../../../../constants/theme';
import { OfflineNotice } from './OfflineNotice';

export function ImportIntroduction(): ReactElement {
  return (
    <ScrollContent>
      <OfflineNotice />
      <Banner style={styles.banner}>
        <AppText variant="title" color="onAccent" role="heading">
          Already have a list?
        </AppText>
        <AppText color="onAccent">
          Bring in every book at once. You see a preview before anything is added.
        </AppText>
      </Banner>
      <SectionHeader title="Files that work" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="grid" accent={accents.success} />}
          title="Your own spreadsheet"
          subtitle="Excel (.xlsx), CSV or TSV. Only titles are needed. Author, ISBN, class, subject, grade, copies and notes come along too."
        />
        <ListRow
          leading={<IconTile icon="apps" accent={accents.warning} />}
          title="An export from a book app"
          subtitle="Goodreads, Libib, LibraryThing or Classmark, just as it is."
        />
        <ListRow
          leading={<IconTile icon="library" accent={accents.info} />}
          title="A library catalogue"
          subtitle="MARC 21 records (.mrc) from your library system."
        />
      </RowGroup>
      <AppText variant="small" color="textMuted" isCentered>
        Up to 100,000 rows and 50 MB. Books that you already have are never added twice.
      </AppText>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.xs, marginBottom: spacing.sm },
});
