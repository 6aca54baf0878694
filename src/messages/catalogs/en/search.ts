export const search = {
  field: {
    title: 'Search',
    // About 33 letters.
    placeholder: 'Name, person, place, date or text',
    clear: 'Clear search',
  },
  dates: {
    // A range of days.
    title: 'Dates',
    chooseFirst: 'Choose the first day.',
    chooseLast: '{{date}}. Choose the last day.',
    clear: 'Any date',
    apply: 'Apply',
  },
  filters: {
    photos: 'Photos',
    videos: 'Videos',
    documents: 'Papers',
    audio: 'Audio',
    favorites: 'Favourites',
  },
  suggestions: {
    hint: 'Type a name, a person, a place, a date such as March 2023, or a word in a paper.',
    emptyTitle: 'Search your vault',
    people: 'People',
    places: 'Places',
  },
  results: {
    count_one: '{{count}} result',
    count_other: '{{count}} results',
    showMorePapers: 'Show more papers',
    emptyTitle: 'No results',
    emptyMessage: 'Try fewer words or filters.',
    page: 'Page {{number}}',
  },
} as const;
