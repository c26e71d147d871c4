import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { accents, fonts, radii } from '../../constants/theme';
import { isUntitled } from '../../domain/books/titles';
import { getInitials } from '../../domain/text';
import { useCoverUri } from '../../hooks/useCoverUri';
import { useRecord } from '../../hooks/useRecord';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Book } from '../../types/records';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const ASPECT_RATIO = 1.42;

interface BookCoverProps {
  book: Pick<Book, 'title' | 'isbn' | 'subjectId' | 'coverMediaId'>;
  width?: number;
}

/** The cover image over a drawn one, which shows until it loads or if it cannot be decoded. */
export function BookCover({ book, width = 46 }: BookCoverProps): ReactElement {
  const styles = useStyles();
  const subject = useRecord('subjects', book.subjectId);
  const uri = useCoverUri(book.coverMediaId);
  const frame = {
    width,
    height: width * ASPECT_RATIO,
    borderRadius: Math.min(width / 8, radii.badge),
    backgroundColor: subject?.colour ?? accents.brand,
  };
  const fontSize = Math.max(width * 0.36, 12);

  return (
    <View aria-hidden style={[styles.cover, frame]}>
      <View style={[styles.circle, { width: width * 1.3, height: width * 1.3 }]} />
      <View style={styles.spine} />
      {isUntitled(book) ? (
        <Icon name="barcode-outline" size={width / 2} color={styles.initials.color} />
      ) : (
        <AppText
          allowFontScaling={false}
          style={[styles.initials, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {getInitials(book.title)}
        </AppText>
      )}
      {uri ? (
        <Image
          // A recycled row must not show the previous book's image while this one loads.
          key={uri}
          testID="cover-image"
          source={{ uri }}
          // Android would otherwise decode a photo at its full size.
          resizeMethod="resize"
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: '53%',
    left: '33%',
    borderRadius: radii.pill,
    backgroundColor: colors.highlightOnAccent,
  },
  spine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: '7%',
    backgroundColor: colors.shadeOnAccent,
  },
  initials: { fontFamily: fonts.extraBold, color: colors.onAccent },
}));
