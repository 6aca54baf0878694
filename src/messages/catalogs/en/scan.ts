import type { PageFilter } from '../../../lib/scan/render-page';
import type { ScanErrorCode } from '../../../services/scan/scan-error';

export const scan = {
  // The screen that photographs papers and makes a PDF of them.
  title: 'Scan',
  pageError: 'This page cannot be shown',
  camera: {
    title: 'Scan page {{pageNumber}}',
    retakeTitle: 'Retake page {{pageNumber}}',
    hint: 'Keep all four corners in view',
    shutter: 'Scan page',
    review_one: 'Review {{count}} page',
    review_other: 'Review {{count}} pages',
  },
  crop: {
    title: 'Crop page {{pageNumber}}',
    hint: 'Drag a corner to adjust it',
    // Detecting the sheet's outline in the photo.
    loading: 'Finding the page',
    wholePhoto: 'Whole photo',
    // Two buttons side by side: about 14 letters each.
    retake: 'Retake',
    keep: 'Keep page',
    showArrows: 'Show arrow buttons',
    hideArrows: 'Hide arrow buttons',
  },
  corner: {
    topLeft: 'Top left',
    topRight: 'Top right',
    bottomRight: 'Bottom right',
    bottomLeft: 'Bottom left',
  },
  moveCorner: {
    left: 'Move corner left',
    up: 'Move corner up',
    down: 'Move corner down',
    right: 'Move corner right',
  },
  review: {
    pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
    page: 'Page {{pageNumber}}',
    preview: 'Preview of page {{pageNumber}}',
    loading: 'Straightening the page',
    // Toolbar: about 10 letters each.
    crop: 'Crop',
    colors: 'Colours',
    remove: 'Remove',
    // Two buttons side by side: about 14 letters each.
    addPage: 'Add page',
    savePdf: 'Save PDF',
    pageChanged: 'Page changed',
    applyToAll: 'Apply to all',
    pageRemoved: 'Page removed',
    retake: 'Retake this page',
  },
  filter: {
    color: 'Colour',
    gray: 'Grey',
    blackAndWhite: 'Black and white',
    original: 'Original',
  } as const satisfies Record<PageFilter, string>,
  filterDescription: {
    color: 'White paper, without shadows',
    gray: 'The same, without colour',
    blackAndWhite: 'The strongest contrast, for print',
    original: 'As photographed, for pictures and identity cards',
  } as const satisfies Record<PageFilter, string>,
  movePage: {
    title: 'Move page {{pageNumber}}',
    toStart: 'To the start',
    earlier: 'One page earlier',
    later: 'One page later',
    toEnd: 'To the end',
  },
  discard: {
    action: 'Discard scan',
    title: 'Discard this scan?',
    photosKept: 'The photos stay in your vault.',
    pagesDeleted: 'The pages that you scanned are deleted for good.',
    confirm: 'Discard',
    done: 'Scan discarded',
  },
  drafts: {
    notice_one: 'Unfinished scan of {{count}} page',
    notice_other: 'Unfinished scan of {{count}} pages',
    continue: 'Continue {{name}}',
    new: 'New scan',
  },
  outcome: {
    saved: 'PDF saved',
    failed: 'PDF not saved. Your pages are kept.',
    unreadablePage:
      'The photo of page {{pageNumber}} cannot be opened. Retake the page, or remove it.',
    openScan: 'Open scan',
  },
  error: {
    scanPageDamaged: 'The photo of this page is damaged. Retake the page, or remove it.',
    scanPhoneFull: 'This phone has no room for the scan. Free some space, then try again.',
    scanPhoneStorageFailed: 'This phone’s storage could not be read or written.',
    scanPhotoDeleted: 'The photo of this page was deleted. Retake the page, or remove it.',
    scanTooManyPages: 'A PDF can have at most {{maxPageCount}} pages.',
  } as const satisfies Record<ScanErrorCode, string>,
} as const;
