import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { BookPlansSection } from '../../components/plans/BookPlansSection';
import { NotFoundState } from '../../components/states/NotFoundState';
import { BookTagsSection } from '../../components/tags/BookTagsSection';
import { isMissingTitle } from '../../domain/books/titles';
import { formatCount } from '../../domain/text';
import { useCoverPicker } from '../../hooks/useCoverPicker';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../types/navigation';
import { BookFacts } from './components/BookFacts';
import { BookHeading } from './components/BookHeading';
import { useAddCopies } from './hooks/useAddCopies';
import { useBookDeletion } from './hooks/useBookDeletion';

export function BookDetailScreen({ navigation, route }: ScreenProps<'BookDetail'>): ReactElement {
  const { bookId, copiesToAdd } = route.params;
  const book = useRecord('books', bookId);
  const menu = useDisclosure();
  const refreshControl = useRefreshControl();
  const { pickCover } = useCoverPicker();
  const addCopies = useAddCopies();
  const confirmDeletion = useBookDeletion(() => navigation.goBack());

  if (!book) {
    return (
      <Screen title="Book">
        <NotFoundState noun="book" />
      </Screen>
    );
  }

  const openEditor = (): void => navigation.navigate('BookEditor', { bookId: book.id });
  const openTagEditor = (): void => navigation.navigate('TagEditor', { bookIds: [book.id] });
  const acceptCopies = (count: number): void => {
    addCopies(book, count);
    navigation.setParams({ copiesToAdd: undefined });
  };

  return (
    <Screen
      title="Book"
      action={{ icon: 'ellipsis-horizontal', label: 'More actions', onPress: menu.open }}
      footer={
        <Footer>
          <Button variant="secondary" label="Edit" onPress={openEditor} />
          <Button icon="pricetag-outline" label="New tag" onPress={openTagEditor} />
        </Footer>
      }
    >
      <ScrollContent refreshControl={refreshControl}>
        {copiesToAdd ? (
          <Notice
            message="This book is already in the library."
            action={{
              label: `Add ${formatCount(copiesToAdd, 'copy', 'copies')}`,
              onPress: () => acceptCopies(copiesToAdd),
            }}
          />
        ) : null}
        {isMissingTitle(book) && (
          <Notice
            tone="warning"
            message="We couldn't find a title for this ISBN."
            action={{ label: 'Name it', onPress: openEditor }}
          />
        )}
        <BookHeading book={book} />
        <BookFacts book={book} />
        <BookTagsSection bookId={book.id} />
        <BookPlansSection bookId={book.id} />
      </ScrollContent>
      <ActionSheet
        title={book.title}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[
          { label: 'Add a copy', icon: 'copy', onPress: () => acceptCopies(1) },
          { label: 'Choose a cover picture', icon: 'image', onPress: () => pickCover(book) },
          {
            label: 'Delete book',
            icon: 'trash',
            isDestructive: true,
            onPress: () => confirmDeletion([book]),
          },
        ]}
      />
    </Screen>
  );
}
