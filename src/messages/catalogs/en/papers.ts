import type { PaperSort } from '../../../lib/catalog/papers/paper-order';
import type { DocumentError } from '../../../lib/documents/document-error';
import type { TextState } from '../../../lib/vault';

// A paper is a document: a PDF, a text or office file, or a photo that is marked as a document.
export const papers = {
  list: {
    paperCount_one: '{{count}} paper',
    paperCount_other: '{{count}} papers',
    loading: 'Loading papers',
    emptyTitle: 'No papers yet',
    emptyMessage:
      'Tap + to scan a paper or to import PDFs, text and office files. For a photo, choose Add to Papers in its menu.',
    // The heading above the pinned papers.
    pinned: 'Pinned',
    pinnedPaper: 'Pinned: {{name}}',
    rowMenu: 'Actions for {{name}}',
    sortTitle: 'Sort papers',
    // `order` is one of the labels under `sort`.
    sortButton: 'Sort: {{order}}',
  },
  sort: {
    date: 'Newest first',
    name: 'Name, A to Z',
    size: 'Largest first',
    expiry: 'Expiry date',
  } as const satisfies Record<PaperSort, string>,
  menu: {
    pin: 'Pin',
    unpin: 'Unpin',
    pinned: 'Pinned to the top of Papers',
    unpinned: 'Unpinned',
    // A noun.
    note: 'Note',
  },
  expiry: {
    title: 'Expiry date',
    hint_one: 'The Gallery mentions it {{count}} day before.',
    hint_other: 'The Gallery mentions it {{count}} days before.',
    remove: 'Remove date',
    saved: 'Expiry date saved',
    removed: 'Expiry date removed',
    expiredOn: 'Expired on {{date}}',
    expiresOn: 'Expires on {{date}}',
    expiresToday: 'Expires today',
    expiresIn_one: 'Expires in {{count}} day',
    expiresIn_other: 'Expires in {{count}} days',
    paperExpiresToday: '{{name}} expires today',
    paperExpiresIn_one: '{{name}} expires in {{count}} day',
    paperExpiresIn_other: '{{name}} expires in {{count}} days',
    // `dayCount` is always more than one.
    papersExpire_one: '{{count}} paper expires within {{dayCount}} days',
    papersExpire_other: '{{count}} papers expire within {{dayCount}} days',
    listTitle: 'Expiring soon',
    listTruncated: 'Sort Papers by expiry date to see them all.',
  },
  reader: {
    text: 'Text',
    noText: 'This file has no text',
    truncated: 'This file is too large to show in full.',
    pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
    pageButton: 'Page {{pageNumber}} of {{pageCount}}, go to page',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    goToPage: 'Go to page',
    pageNumber: 'Page number',
    pageRange: '1 to {{pageCount}}',
    // The button that opens the typed page.
    go: 'Go',
    invalidPage: 'Enter a page from 1 to {{pageCount}}.',
  },
  documentError: {
    protected: 'This document has a password of its own',
    malformed: 'The text of this file cannot be read',
    tooLarge: 'This document is too large to show',
    timeout: 'This document took too long to read',
  } as const satisfies Record<DocumentError['code'], string>,
  find: {
    // Searches the open document.
    title: 'Find',
    field: 'Find in document',
    close: 'Close find',
    previous: 'Previous match',
    next: 'Next match',
    loading: 'Reading the text…',
    unreadable: 'The text of this file cannot be read.',
    noText: 'No text has been found in this file.',
    noMatches: 'No matches',
    noMatchesInPart: 'No matches in the part that has been read',
    position: '{{matchNumber}} of {{matchCount}}',
    positionInFirst: '{{matchNumber}} of the first {{matchCount}}',
  },
  textState: {
    complete: 'Searchable',
    partial: 'Searchable in part: only the start of this very long file is read',
    needsOcr: 'Searchable in part: its scanned pages have not been read yet',
    empty: 'Not searchable: no text was found',
    protected: 'Not searchable: the file has a password of its own',
    malformed: 'Not searchable: the file is malformed',
    tooLarge: 'Not searchable: the file is too large to read',
    timeout: 'Not searchable: the file took too long to read',
  } as const satisfies Record<TextState, string>,
  coverage: {
    unsupportedFormat: 'Not searchable: this format is not read',
    unread: 'Not searchable yet: it has not been read',
    unreadablePages: 'Searchable in part: some pages cannot be read',
    searching: 'Searching inside papers…',
    pending_one: 'Still reading {{count}} paper. More results may appear.',
    pending_other: 'Still reading {{count}} papers. More results may appear.',
    unsearched_one: 'The text of {{count}} paper could not be searched.',
    unsearched_other: 'The text of {{count}} papers could not be searched.',
  },
} as const;
