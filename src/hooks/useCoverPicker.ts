import { addMediaFile } from '../store/uploads/mediaActions';
import type { Book } from '../types/records';
import { useAppDispatch } from './useAppStore';
import { useRecordActions } from './useRecordActions';
import { usePlatform } from './useServices';
import { useToast } from './useToast';

// The server enforces the same limits; checking here reports a problem at once, offline too.
const COVER_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_COVER_SIZE_MB = 10;

interface CoverPicker {
  /** Lets the user choose an image as the cover of `book`, and reports the outcome in a toast. */
  pickCover(book: Book): Promise<void>;
}

export function useCoverPicker(): CoverPicker {
  const dispatch = useAppDispatch();
  const { documentPicker, crashReporter } = usePlatform();
  const { updateRecord } = useRecordActions();
  const { showSuccess, showError } = useToast();

  const pickCover = async (book: Book): Promise<void> => {
    try {
      const image = await documentPicker.pickFile('image');
      if (!image) {
        return;
      }
      if (!COVER_MIME_TYPES.includes(image.mimeType)) {
        showError('Choose a JPEG or PNG picture for the cover.');
      } else if (image.sizeBytes > MAX_COVER_SIZE_MB * 1024 * 1024) {
        showError(`That picture is too large. Choose one under ${MAX_COVER_SIZE_MB} MB.`);
      } else {
        const cover = await dispatch(addMediaFile(image, { kind: 'cover', isLandscape: false }));
        updateRecord('books', book, { coverMediaId: cover.mediaId });
        showSuccess('Cover saved');
      }
    } catch (error) {
      crashReporter.recordError(error, 'cover_picker');
      showError("That picture couldn't be saved. Please try again.");
    }
  };
  return { pickCover };
}
