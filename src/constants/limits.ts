/** The server enforces the same limits; forms check them first so that they work offline. */
export const MAX_NAME_LENGTH = 120;
export const MAX_TITLE_LENGTH = 500;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_BOOK_COPIES = 9999;
