// The names through which the preview page, its server and browser tests talk to each other.

/** Query parameter that renders the app in the full window, at any width. */
export const FRAMELESS_PARAMETER = 'frameless';

/** Accepts a POST of a JSON `PdfRequest` and responds with the PDF. */
export const PDF_ENDPOINT_PATH = '/__preview/pdf';

/** The `localStorage` key that holds the `CameraPermission`. */
export const CAMERA_PERMISSION_KEY = 'preview.cameraPermission';

/** A `CustomEvent` on `window` whose `detail` the active scanner reports as a code. */
export const CODE_DETECTED_EVENT = 'preview:codeDetected';

/** The class of the scanner's control, which is in the page only while the scanner is active. */
export const CAMERA_CONTROL_CLASS = 'camera-control';
